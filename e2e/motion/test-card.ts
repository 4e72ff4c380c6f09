import { copyOf, H264 } from '../support/clip-copies';

/** A tiny clip of colour bars, with a white square that crosses it at 30 pixels a second. */
export function testCard({ seconds = 3.2, size = '160x96', fps = 30 } = {}) {
  const bars = `smptehdbars=s=${size}:r=${fps},eq=saturation=0.6:contrast=0.8`;
  const square = `color=white:s=12x12:r=${fps}`;
  const graph = `${bars}[bars];${square}[square];[bars][square]overlay=x=30*t+0.1:y=20`;
  return copyOf([], `-filter_complex ${graph} -t ${seconds} -colorspace bt709 ${H264}`);
}
