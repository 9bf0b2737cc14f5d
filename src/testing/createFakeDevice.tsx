import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

function createEmitter(initialValue) {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      for (const listener of listeners) listener(value);
    },
  };
}

function createPermission() {
  const permission = {
    isGranted: true,
    get: async () => ({ granted: permission.isGranted }),
    request: async () => ({ granted: permission.isGranted }),
  };
  return permission;
}

function createMicrophone() {
  let onBuffer = null;
  return {
    permission: createPermission(),
    isOpen: () => onBuffer !== null,
    start: async listener => void (onBuffer = listener),
    stop: async () => void (onBuffer = null),
    emit: buffers => buffers.forEach(buffer => onBuffer?.(buffer)),
  };
}

function createFiles() {
  const files = {
    /** The bytes of each temporary file, by URI. */
    temporaryFiles: new Map<string, Uint8Array>(),
    /** What the picker returns next. */
    nextPick: null,
    savedFiles: [],
    sharedFiles: [],
    createTemporaryFile(bytes = new Uint8Array(1)) {
      const uri = `file:///cache/${Math.random()}`;
      files.temporaryFiles.set(uri, bytes);
      return uri;
    },
    async pick() {
      if (!files.nextPick) return null;
      const { bytes = new Uint8Array(1), ...file } = files.nextPick;
      const uri = files.createTemporaryFile(bytes);
      return {
        uri,
        mime: 'application/octet-stream',
        sizeBytes: bytes.length,
        ...file,
      };
    },
    readBytes: async uri => files.temporaryFiles.get(uri),
    deleteTemporaryFile: uri => void files.temporaryFiles.delete(uri),
    save: async file => files.savedFiles.push(file) > 0,
    share: async file => void files.sharedFiles.push(file),
  };
  return files;
}

function createCamera(files) {
  function Preview({ ref, isTorchOn, onReady }) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => files.createTemporaryFile(),
    }));
    useEffect(onReady, [onReady]);
    return <View testID={isTorchOn ? 'lit-preview' : 'preview'} />;
  }
  return { permission: createPermission(), Preview };
}

/** A stateful `Device`, with extra members through which a test drives it. */
export function createFakeDevice() {
  const connection = createEmitter(true);
  const foreground = createEmitter(true);
  const files = createFiles();

  const device = {
    files,
    camera: createCamera(files),
    microphone: createMicrophone(),
    audioPlayer: { play: jest.fn(async () => {}) },
    network: { subscribe: connection.subscribe, setConnected: connection.emit },
    photos: {
      pickFromGallery: async () => files.createTemporaryFile(),
      edit: jest.fn(async () => ({
        uri: files.createTemporaryFile(),
        width: 400,
        height: 300,
      })),
    },
    speechSynthesizer: {
      voices: ['en-US', 'es-ES', 'fr-FR', 'de-DE'].map(language => ({
        identifier: `voice-${language}`,
        language,
      })),
      listVoices: async () => device.speechSynthesizer.voices,
      speak: jest.fn(async () => {}),
    },
    display: {
      layoutDirection: 'ltr',
      awakeTags: new Set<string>(),
      reloadInDirection: jest.fn(async direction => {
        device.display.layoutDirection = direction;
      }),
      keepAwake(tag) {
        device.display.awakeTags.add(tag);
        return () => void device.display.awakeTags.delete(tag);
      },
      setBackgroundColor() {},
    },
    system: {
      appVersion: '1.2.3',
      preferredLocales: ['en-GB'],
      clipboard: '',
      getPreferredLocales: () => device.system.preferredLocales,
      copyText: async text => void (device.system.clipboard = text),
      readClipboard: async () => device.system.clipboard,
      shareText: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      playHaptic: jest.fn(),
      subscribeToForeground: foreground.subscribe,
      setInForeground: foreground.emit,
    },
  };
  return device;
}
