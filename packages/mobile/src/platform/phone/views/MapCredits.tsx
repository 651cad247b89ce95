// The credits that Mapbox's terms require on its tiles, in its own wording.

import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet, Text, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

const CREDITS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://apps.mapbox.com/feedback/',
};

export default function MapCredits(): ReactElement {
  const { page, ink } = usePalette();
  return (
    <View style={styles.row}>
      {Object.entries(CREDITS).map(([credit, url]) => (
        <Pressable
          key={url}
          accessibilityRole="link"
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          onPress={() => void Linking.openURL(url)}
        >
          <Text
            style={[
              TYPE.axis,
              styles.credit,
              { backgroundColor: page, color: ink.secondary },
            ]}
          >
            {credit}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, since the platform's own logo has the bottom.
  row: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  link: { minHeight: SIZE.target },
  pressed: { opacity: 0.6 },
  credit: { padding: SPACE.xs },
});
