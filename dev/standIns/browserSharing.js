export const browserSharing = {
  shareText: async (message) => prompt("On a phone, this text goes to the share sheet:", message),

  shareFile: async ({ fileName, mimeType, bytes }) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
