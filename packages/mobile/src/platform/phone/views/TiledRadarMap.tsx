// Radar's map, on Mapbox's tiles. It never shows or follows the user's
// position, which the tile requests would give away.

import type { Position } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  UrlTile,
  type LatLng,
} from 'react-native-maps';
import { requireKey } from '../../../config/keys';
import type { RadarMapProps } from '../../views';
import MapCredits from './MapCredits';
import { regionAround } from './regionAround';

const CENTRE = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function tileTemplate(look: 'light' | 'dark'): string {
  return `https://api.mapbox.com/styles/v1/mapbox/${look}-v11/tiles/256/{z}/{x}/{y}@2x?access_token=${requireKey('MAPBOX_TOKEN')}`;
}

export default function TiledRadarMap({
  frame,
  channel,
  channelColor,
  markers,
  dark,
}: RadarMapProps): ReactElement {
  const look = dark ? 'dark' : 'light';
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        // iOS would draw changed tiles over the channel, so a new look gets a new map.
        key={look}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(frame)}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={look}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        <UrlTile
          urlTemplate={tileTemplate(look)}
          shouldReplaceMapContent
          zIndex={-1}
        />
        <Polyline
          coordinates={channel.map(toLatLng)}
          strokeColor={channelColor}
          strokeWidth={3}
        />
        {markers.map(marker => (
          <Marker key={marker.id} coordinate={toLatLng(marker)} anchor={CENTRE}>
            {marker.view}
          </Marker>
        ))}
      </MapView>
      <MapCredits />
    </View>
  );
}
