import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

/** `ListRow`s on one surface, with dividers between them. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.surface}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.md },
  surface: {
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  divider: { height: 1, marginLeft: 64 },
});
