import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

/** The mark and the wordmark, for a green surface. It is assets/images/mark.svg without the seams, which blur at this size. */
export function Logo(): ReactElement {
  return (
    <Row accessible role="img" aria-label="Dupla">
      <Svg width={42} height={28} viewBox="0 0 150 100">
        <Path d="M67.16 3.04A50 50 0 1 0 67.16 96.96A57.3 57.3 0 0 1 67.16 3.04Z" fill={colors.onPrimary} />
        <Circle cx={100} cy={50} r={50} fill={colors.highlight} />
      </Svg>
      <Text variant="title" color="onPrimary" allowFontScaling={false}>
        dupla
      </Text>
    </Row>
  );
}
