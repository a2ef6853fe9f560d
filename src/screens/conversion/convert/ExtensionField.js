import LengthField from "#components/LengthField";
import Notice from "#components/Notice";

/** The field of a useExtension(). A camera's draw is approximate, so going past it is said but not refused. */
export default function ExtensionField({ extension, camera }) {
  return (
    <>
      <LengthField {...extension.field} />
      {camera?.maxDrawMm && extension.drawMm > camera.maxDrawMm ? (
        <Notice tone="warning" title="More bellows than the camera has">
          The {camera.name} draws about {Math.round(camera.maxDrawMm)} mm.
        </Notice>
      ) : null}
    </>
  );
}
