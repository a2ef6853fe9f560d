/** An address parameter as typed text: undefined when absent, and unreadable when repeated. */
export const paramText = (param) => (param == null ? undefined : [param].flat().join(" & "));

/** The format and camera that an address asks for, if any. */
export const choiceInAddress = (params) =>
  params?.format == null ? undefined : { formatId: paramText(params.format), cameraId: paramText(params.camera) };

export const UNKNOWN_FORMAT = "The link names a format that is not on this device. Choose one.";
