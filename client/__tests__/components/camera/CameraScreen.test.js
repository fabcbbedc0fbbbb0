import { fireEvent, screen } from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Image } from "react-native";
import { captureRef } from "react-native-view-shot";

import StampCanvas from "../../../src/components/camera/StampCanvas";
import { fakeImageManipulator } from "../../support/fakeImageManipulator";
import { pressButton, renderApp, setUpSignedInPhone } from "../../support/renderApp";
import { advanceTime, runAndSettle } from "../../support/time";
import { t } from "../../support/translations";

const CAPTURE_SIZE = { width: 3000, height: 4000 };

const takePictureAsync = jest.fn();
const openSettings = jest.fn();

const CameraView = ({ ref, onCameraReady }) => {
  const reportReady = useEffectEvent(onCameraReady);
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => reportReady(), []);
  return null;
};

const openCamera = async (permission = { granted: true }) => {
  const { server, phone } = await setUpSignedInPhone();
  const { createTemporaryFile } = phone.disk;
  takePictureAsync.mockImplementation(async () => ({ uri: createTemporaryFile("capture") }));
  fakeImageManipulator(CAPTURE_SIZE, ({ width, height }) => ({
    uri: createTemporaryFile(`resized to ${width}x${height}`),
  }));
  captureRef.mockImplementation(async () => createTemporaryFile("stamped"));
  const permissionState = [permission, jest.fn(), jest.fn()];
  const camera = { CameraView, useCameraPermissions: () => permissionState };

  await renderApp(phone, { camera, openSettings });
  await pressButton(t("schedule.start"));
  await pressButton(t("run.afterPhoto"));
  return { server, phone };
};

const pressShutter = () => pressButton(t("camera.takePhoto"));

const loadStampImage = () =>
  runAndSettle(() => fireEvent(screen.UNSAFE_getByType(StampCanvas).findByType(Image), "load"));

test("a shot is uploaded with its stamp, and leaves no file behind", async () => {
  const { server, phone } = await openCamera();

  await pressShutter();
  await loadStampImage();

  expect(server.cleaning.photos).toMatchObject([
    {
      file: "stamped",
      areaId: "kitchen",
      phase: "after",
      stampText: "Lake House · 2031-03-08 12:05 EST",
    },
  ]);
  expect(phone.disk.files.size).toBe(0);
});

test("closing the camera while a shot is being stamped keeps the shot", async () => {
  const { server } = await openCamera();
  await pressShutter();

  await pressButton(t("common.done"));
  await loadStampImage();

  expect(server.cleaning.photos).toMatchObject([{ file: "stamped" }]);
});

test("if stamping fails, the resized capture is kept and the failure is reported", async () => {
  const { server, phone } = await openCamera();
  captureRef.mockRejectedValue(new Error("view snapshot failed"));

  await pressShutter();
  await loadStampImage();

  expect(server.cleaning.photos).toMatchObject([{ file: "resized to 1200x1600" }]);
  expect(phone.recordError).toHaveBeenCalledTimes(1);
});

test("if stamping times out, the resized capture is kept", async () => {
  const { server } = await openCamera();

  await pressShutter();
  await advanceTime(10_000);

  expect(server.cleaning.photos).toMatchObject([{ file: "resized to 1200x1600" }]);
});

test("if resizing fails, the original capture is kept", async () => {
  const { server } = await openCamera();
  fakeImageManipulator(CAPTURE_SIZE, () => {
    throw new Error("out of memory");
  });

  await pressShutter();

  expect(server.cleaning.photos).toMatchObject([{ file: "capture" }]);
});

test("a shot on a full disk is explained, and its temporary files are deleted", async () => {
  const { phone } = await openCamera();
  phone.failCalls("setItem");

  await pressShutter();
  await loadStampImage();

  expect(screen.getByText(t("errors.storage_full"))).toBeOnTheScreen();
  expect([...phone.disk.files.values()]).toEqual([]);
});

test("a camera failure is explained", async () => {
  await openCamera();
  takePictureAsync.mockRejectedValue(new Error("camera is in use"));

  await pressShutter();

  expect(screen.getByText(t("errors.camera_failed"))).toBeOnTheScreen();
});

test("a denied permission links to the phone's settings", async () => {
  await openCamera({ granted: false, canAskAgain: false });

  await pressButton(t("common.openSettings"));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
