// The three providers' marks.

import type { Provider } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND } from '../../theme/palette';

interface ProviderMarkProps {
  provider: Provider;
  color: string;
  ground: string;
}

export default function ProviderMark({
  provider,
  color,
  ground,
}: ProviderMarkProps): ReactElement {
  const { red, yellow, green, blue } = BRAND.googleMark;
  const marks = {
    apple: (
      <Path
        fill={color}
        d="M12 7.2C10.8 7.2 9.7 6.2 8 6.2 5.2 6.2 2.8 8.6 2.8 12.6 2.8 17.4 6 22.6 8.4 22.6 9.8 22.6 10.5 21.7 12.1 21.7S14.3 22.6 15.8 22.6C18 22.6 20 19 20.8 16.9 17.2 15.4 16.7 10.4 20.3 8.4 19.2 6.9 17.7 6.2 16.2 6.2 14.3 6.2 13.2 7.2 12 7.2ZM11.8 5.8C11.6 3.2 13.8 1 16.2.8 16.4 3.4 14.3 6 11.8 5.8Z"
      />
    ),
    google: (
      <G fill="none" strokeWidth={4.2}>
        <Path stroke={red} d="M18 5.6A8.8 8.8 0 0 0 4.2 8" />
        <Path stroke={yellow} d="M4.2 8A8.8 8.8 0 0 0 4.2 16" />
        <Path stroke={green} d="M4.2 16A8.8 8.8 0 0 0 17.6 18.8" />
        <Path stroke={blue} d="M17.6 18.8A8.8 8.8 0 0 0 20.8 12.2H12" />
      </G>
    ),
    facebook: (
      <>
        <Circle cx={12} cy={12} r={11} fill={color} />
        <Path
          fill="none"
          stroke={ground}
          strokeWidth={3.2}
          d="M12 23.5V10Q12 6.3 15.4 6.3H17.2M7.6 13.4H16.6"
        />
      </>
    ),
  };
  return (
    <View aria-hidden>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        {marks[provider]}
      </Svg>
    </View>
  );
}
