import sharp from 'sharp';
import { ok } from './client.ts';

export const plainJpeg = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const uploadPhoto = async (member, bytes?) =>
  ok(member.post('/photos', bytes ?? (await plainJpeg())));
