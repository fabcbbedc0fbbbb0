import { ReadableStream } from "node:stream/web";

/** A streaming `response`, and the server's end of it. Aborting `signal` closes it. */
export const createFakeStream = (signal) => {
  let controller;
  const body = new ReadableStream({
    start: (streamController) => {
      controller = streamController;
    },
  });
  const stream = {
    isOpen: true,
    response: { ok: true, status: 200, body },
    sendText: (text) => stream.isOpen && controller.enqueue(new TextEncoder().encode(text)),
    sendChange: (resource) => stream.sendText(`data: ${JSON.stringify({ resource })}\n\n`),
    close: () => {
      if (stream.isOpen) controller.close();
      stream.isOpen = false;
    },
  };
  signal.addEventListener("abort", stream.close);
  return stream;
};
