import { PHOTO_LONG_EDGE } from '@swapshelf/contracts/photos';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import type { PhotoSource } from './photo-picker';

export async function pickPhotos(source: PhotoSource) {
  // The image picker drops the whole selection if the browser does not know one file's type.
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : getDocumentAsync({ type: ['image/*', '.heic', '.heif'], multiple: true, base64: false }));
  return (assets ?? []).map((asset) => asset.uri);
}

export const takeInterruptedPhotos = () => Promise.resolve([]);

/** Only Safari reads HEIC by itself. The decoder is large, so it is fetched when first needed. */
async function decodeHeic(blob: Blob) {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

export async function toJpegBase64(uri: string) {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const picture = await createImageBitmap(file).catch(() => decodeHeic(file));
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(picture.width, picture.height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  const [width, height] = [scaled(picture.width), scaled(picture.height)];

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // What is transparent would be black in a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.toDataURL('image/jpeg', 0.85).replace(/^.*?,/, '');
}
