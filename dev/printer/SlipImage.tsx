import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { renderSlipSvg } from './renderSlipSvg';

/** An 80 mm slip then fits a 360 dp screen. */
const DP_PER_DOT = 0.6;

type SlipImageProps = { bytes: Uint8Array };

export function SlipImage({ bytes }: SlipImageProps): ReactElement {
  const { markup, width, height } = renderSlipSvg(bytes);
  return <SvgXml xml={markup} width={width * DP_PER_DOT} height={height * DP_PER_DOT} />;
}
