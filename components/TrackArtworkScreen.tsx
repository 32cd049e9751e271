import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from './Screen';
import { TrackArtwork } from './TrackArtwork';

/** The free height, above the content, with which the lanes stay clear of it. */
const ARTWORK_CLEARANCE = 240;

interface TrackArtworkScreenProps {
  header: ReactNode;
  isRunning?: boolean;
  /** The content scrolls rather than leave the artwork less height than this. */
  minFreeHeight?: number;
  children: ReactNode;
}

/** Aligns its content to the bottom, and moves the track artwork up when the content needs room. */
export function TrackArtworkScreen({
  header,
  isRunning,
  minFreeHeight = 0,
  children,
}: TrackArtworkScreenProps): ReactElement {
  const [freeHeight, setFreeHeight] = useState(ARTWORK_CLEARANCE);
  return (
    <Screen
      background={
        <View style={{ marginTop: Math.min(0, freeHeight - ARTWORK_CLEARANCE) }}>
          <TrackArtwork isRunning={isRunning} />
        </View>
      }
      header={header}
    >
      <View
        style={{ flexGrow: 1, minHeight: minFreeHeight }}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      />
      {children}
    </Screen>
  );
}
