import QRCode from "qrcode";

// It still scans with a quarter of it under flour or mud.
const STURDY = { errorCorrectionLevel: "Q" };

export async function drawQrCode(url) {
  const png = await QRCode.toBuffer(url, { ...STURDY, scale: 32 });
  return {
    svg: await QRCode.toString(url, { ...STURDY, type: "svg" }),
    pngBase64: png.toString("base64"),
  };
}
