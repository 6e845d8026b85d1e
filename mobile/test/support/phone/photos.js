// Follows expo-image-picker's MediaHandler.kt and expo-image-manipulator. Both give files in the cache.
import { File, Paths } from 'expo-file-system';

const JPEG = [0xff, 0xd8, 0xff];

/** `alive` counts the bitmaps that have not been released. */
export const bitmaps = { alive: 0, saved: [] };

export function cachedFile(name, bytes = [...JPEG, ...Buffer.from(name)]) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

function held(object) {
  bitmaps.alive += 1;
  return { ...object, release: () => (bitmaps.alive -= 1) };
}

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let size;
      const context = held({
        resize: (wanted) => ((size = wanted), context),
        async renderAsync() {
          if (uri.includes('damaged')) throw new Error('Could not load the image');
          return held({
            async saveAsync({ format }) {
              bitmaps.saved.push({ ...size, format });
              return { uri: cachedFile(`shrunk-${bitmaps.saved.length}.jpg`).uri };
            },
          });
        },
      });
      return context;
    },
  },
};
