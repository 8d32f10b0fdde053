export const translation = {
  toggle: 'Translate',
  language: 'Translation language',
  approximate:
    'Translations are approximate. Do not rely on them for allergies.',
  missing: names =>
    `Translation unavailable without the ${names.join(' and ')} pack.`,
  downloading: 'Downloading…',
  downloadFailed:
    'Translation unavailable: the download failed. It needs a connection.',
  unsupported: name =>
    `Translation unavailable: ${name ?? 'this language'} is not supported.`,
  failed: 'Translation unavailable.',
  download: 'Download',
  packs: 'Language packs',
  packsIntro:
    'A menu needs the pack of its language. Translating into any language but English needs that pack too.',
  packsReady: count => `${count} on this device`,
  packsFailed: 'The packs could not be listed',
  packStatus: {
    absent: 'Not downloaded',
    downloading: 'Downloading…',
    ready: 'Ready',
    error: 'Download failed. Check your connection',
  },
  packDetail: (status, bytes) => `${status} · ${Math.ceil(bytes / 1000)} kB`,
  downloadPack: name => `Download ${name}`,
  removePack: name => `Remove ${name}`,
  removeFailed: 'The pack could not be removed.',
};
