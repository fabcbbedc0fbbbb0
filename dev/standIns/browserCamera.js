import { CameraView, useCameraPermissions } from "expo-camera";
import { useImperativeHandle } from "react";
import { Image } from "react-native";

import { drawScene } from "../demoData/scenes.js";

const SCENE_URI = `data:image/svg+xml;base64,${btoa(drawScene("kitchen"))}`;

const FakeCameraView = ({ ref, style, onCameraReady }) => {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: SCENE_URI }) }));
  return <Image source={{ uri: SCENE_URI }} style={style} onLayout={onCameraReady} />;
};

/** Setting `cameraPermission` to "denied" in localStorage shows the app's denied state. */
const useFakePermissions = () => {
  const permission = {
    granted: localStorage.getItem("cameraPermission") !== "denied",
    canAskAgain: false,
  };
  return [permission, async () => permission, async () => permission];
};

/** expo-camera where the computer has a camera, otherwise a drawn kitchen. */
export const createBrowserCamera = async () => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === "videoinput")
    ? { CameraView, useCameraPermissions }
    : { CameraView: FakeCameraView, useCameraPermissions: useFakePermissions };
};
