import createQrCode from 'qrcode-generator';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createRectPath } from '@/components/art/layers';
import { RADIUS, SIZE } from '@/constants/layout';
import { QR_CODE_COLORS } from '@/constants/theme';

const AUTOMATIC_VERSION = 0;
/** The margin, in modules, that the QR standard requires. */
const QUIET_ZONE = 4;

export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'M');
  qrCode.addData(text);
  qrCode.make();

  const indexes = Array.from({ length: qrCode.getModuleCount() }, (_, index) => index);
  const modulePaths = indexes.flatMap((row) =>
    indexes
      .filter((column) => qrCode.isDark(row, column))
      .map((column) => createRectPath(column + QUIET_ZONE, row + QUIET_ZONE, 1, 1)),
  );
  const length = indexes.length + 2 * QUIET_ZONE;

  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={SIZE.qrCode} height={SIZE.qrCode} viewBox={`0 0 ${length} ${length}`}>
        <Path d={modulePaths.join('')} fill={QR_CODE_COLORS.foreground} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.md, backgroundColor: QR_CODE_COLORS.background },
});
