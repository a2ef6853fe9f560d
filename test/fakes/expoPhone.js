// Stand-ins for the Expo packages under src/device, written from their native source. They show that our side keeps
// to what that source expects, and nothing of how a phone behaves.
import { Component, useEffect } from "react";
import { View } from "react-native";
import { EMPTY_JPEG } from "./fakeCameraKit";

export const phone = {};

const permission = () => {
  const answer = { granted: false, status: "undetermined", canAskAgain: true };
  return {
    get: jest.fn(async () => ({ ...answer })),
    request: jest.fn(async () => Object.assign(answer, { granted: true, status: "granted" })),
  };
};

// Constants stand for themselves, and every call is recorded.
function recordingGl() {
  const calls = {
    getProgramParameter: jest.fn(() => true),
    getUniformLocation: (_, name) => name,
    isTexture: () => phone.framesArrive,
    createFramebuffer: () => "own framebuffer",
  };
  return new Proxy(calls, { get: (_, name) => (/^[A-Z]/.test(String(name)) ? name : (calls[name] ??= jest.fn())) });
}

export const resetPhone = () =>
  Object.assign(phone, {
    report: undefined,
    lensNames: [],
    framesArrive: true,
    awake: 0,
    files: new Map(),
    fileCount: 0,
    assets: [],
    edits: [],
    unreleased: new Set(),
    textures: new Set(),
    leaving: [],
    tiltListeners: new Set(),
    motionListeners: new Set(),
    turnScreen: (orientation) => phone.motionListeners.forEach((listener) => listener({ orientation })),
    sensorSeconds: 0,
    tilt(reading, afterSeconds = 1) {
      const timestamp = (phone.sensorSeconds += afterSeconds);
      phone.tiltListeners.forEach((listener) => listener({ ...reading, timestamp }));
    },
    gl: recordingGl(),
    permissions: { camera: permission(), gallery: permission(), location: permission() },
    shoot: jest.fn(async () => ({ uri: newFile("Camera"), width: 3000, height: 4000 })),
    locationOn: true,
    locate: jest.fn(async () => ({ coords: { latitude: 57.1, longitude: -3.7 }, timestamp: Date.now() })),
  });

function newFile(folder) {
  const uri = `file:///cache/${folder}/${++phone.fileCount}.jpg`;
  phone.files.set(uri, EMPTY_JPEG);
  return uri;
}

function shared(object) {
  phone.unreleased.add(object);
  return Object.assign(object, { release: () => phone.unreleased.delete(object) });
}

class CameraView extends Component {
  takePictureAsync = (options) => phone.shoot(options);
  pausePreview = async () => phone.leaving.push("pause");
  getAvailableLensesAsync = async () => phone.lensNames;
  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

class GLView extends Component {
  componentDidMount() {
    this.props.onContextCreate(phone.gl);
  }
  async createCameraTextureAsync(camera) {
    if (!(camera instanceof CameraView)) throw new Error("Expected a camera view");
    const texture = { id: 1 };
    phone.textures.add(texture);
    return texture;
  }
  async destroyObjectAsync(texture) {
    phone.leaving.push("release");
    phone.textures.delete(texture);
  }
  render() {
    return <View testID="gl-view" />;
  }
}

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").at(-1);
  }
}

class Directory extends Path {
  create() {}
  list = () => [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}

class File extends Path {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  moveSync({ uri }) {
    const bytes = phone.files.get(this.uri);
    this.delete();
    phone.files.set(uri, bytes);
  }
  bytes = async () => phone.files.get(this.uri);
  write = (bytes) => phone.files.set(this.uri, bytes);
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error("No such file");
  }
}

const sensor = (listeners) => ({
  setUpdateInterval() {},
  addListener(listener) {
    phone[listeners].add(listener);
    return { remove: () => phone[listeners].delete(listener) };
  },
});

export const PACKAGES = {
  camera: {
    CameraView,
    Camera: {
      getCameraPermissionsAsync: () => phone.permissions.camera.get(),
      requestCameraPermissionsAsync: () => phone.permissions.camera.request(),
    },
  },
  gl: { GLView },
  fileSystem: { Directory, File, Paths: { cache: "file:///cache", document: "file:///documents" } },
  imageManipulator: {
    FlipType: { Horizontal: "horizontal", Vertical: "vertical" },
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: {
      manipulate: () =>
        shared({
          crop: (rectangle) => phone.edits.push(rectangle),
          flip: (way) => phone.edits.push(way),
          renderAsync: async () => shared({ saveAsync: async () => ({ uri: newFile("ImageManipulator") }) }),
        }),
    },
  },
  keepAwake: {
    useKeepAwake: function useKeepAwake() {
      useEffect(() => {
        phone.awake += 1;
        return () => void (phone.awake -= 1);
      }, []);
    },
  },
  location: {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: () => phone.permissions.location.get(),
    requestForegroundPermissionsAsync: () => phone.permissions.location.request(),
    hasServicesEnabledAsync: async () => phone.locationOn,
    getCurrentPositionAsync: (options) => phone.locate(options),
  },
  mediaLibrary: {
    getPermissionsAsync: (...scope) => phone.permissions.gallery.get(...scope),
    requestPermissionsAsync: (...scope) => phone.permissions.gallery.request(...scope),
    Asset: { create: async (uri) => phone.assets.push(phone.files.get(uri)) },
  },
  sensors: { Accelerometer: sensor("tiltListeners"), DeviceMotion: sensor("motionListeners") },
};
