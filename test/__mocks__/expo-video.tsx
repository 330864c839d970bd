// expo-video subclasses a native class when it is imported.
import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

type PlayerEvents = { statusChange: (event: { status: string }) => void };

function createPlayer(source: unknown) {
  return Object.assign(new EventEmitter<PlayerEvents>(), { source, status: 'loading', play: jest.fn() });
}

export function useVideoPlayer(source: unknown) {
  return useState(() => createPlayer(source))[0];
}

export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}
