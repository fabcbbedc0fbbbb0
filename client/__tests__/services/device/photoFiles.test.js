// Under jest-expo, expo-file-system runs on its own in-memory file system.
import { Directory, File, Paths } from "expo-file-system";

import { photoFiles } from "../../../src/services/device/photoFiles";

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const writeCapture = () => photoFiles.writeTemporaryFile("capture.jpg", JPEG_BYTES);
const savePhoto = async (fileName) => photoFiles.saveFile(await writeCapture(), fileName);

afterEach(() => {
  const directory = new Directory(Paths.document, "photos");
  if (directory.exists) directory.delete();
});

test("moves a capture from the cache to the document directory", async () => {
  const captureUri = await writeCapture();

  await photoFiles.saveFile(captureUri, "photo.jpg");

  expect(new File(captureUri).exists).toBe(false);
  expect(new File(Paths.document, "photos", "photo.jpg").exists).toBe(true);
});

test("returns the bytes of the saved photo", async () => {
  expect(await savePhoto("photo.jpg")).toEqual(JPEG_BYTES);
});

test("keeps an earlier photo when it saves another", async () => {
  await savePhoto("first.jpg");

  await savePhoto("second.jpg");

  expect(await new File(await photoFiles.getUri("first.jpg")).bytes()).toEqual(JPEG_BYTES);
});

test("rejects when the capture no longer exists", async () => {
  const missingUri = new File(Paths.cache, "missing.jpg").uri;

  await expect(photoFiles.saveFile(missingUri, "photo.jpg")).rejects.toThrow();
});

test("creates the file part that React Native's FormData takes", async () => {
  await savePhoto("photo.jpg");

  expect(await photoFiles.createUploadPart("photo.jpg")).toEqual({
    uri: new File(Paths.document, "photos", "photo.jpg").uri,
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

test("creates no file part for a deleted photo", async () => {
  await savePhoto("photo.jpg");

  await photoFiles.deleteFile("photo.jpg");

  expect(await photoFiles.createUploadPart("photo.jpg")).toBeNull();
});

test("ignores the deletion of a missing photo", async () => {
  await expect(photoFiles.deleteFile("missing.jpg")).resolves.toBeUndefined();
});

test("overwrites a temporary file of the same name", async () => {
  await writeCapture();

  const uri = await photoFiles.writeTemporaryFile("capture.jpg", Uint8Array.of(1));

  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1));
});

test("deletes a temporary file by its URI", async () => {
  const uri = await writeCapture();

  await photoFiles.deleteTemporaryFile(uri);

  expect(new File(uri).exists).toBe(false);
});
