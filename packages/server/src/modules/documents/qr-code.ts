import type {ContentSvg} from 'pdfmake/interfaces';
import {create} from 'qrcode';

/** One path of exact size: pdfmake's own QR code shrinks to whole points per module. */
export function qrCode(text: string, width: number): ContentSvg {
  const {size, data} = create(text).modules;
  const path = [...data].map((dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return {
    svg: `<svg viewBox="0 0 ${size} ${size}"><path d="${path.join('')}"/></svg>`,
    width,
  };
}
