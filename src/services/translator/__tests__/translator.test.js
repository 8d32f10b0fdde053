import fs from 'node:fs';
import path from 'node:path';
import * as phone from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import manifest from 'engine/translation/generated/manifest';
import {Platform} from 'react-native';
import {createTranslator} from '..';
import {createLocalTranslator} from '../local';
import {createPackFiles} from '../packFiles';
import {createPackFiles as createWebPackFiles} from '../packFiles.web';

const PACKS = path.resolve('generated/packs');
const ADDRESS = 'https://packs.example/v1/';
const MENU = [['ねぎま 180円', '180円'], {currency: 'JPY', to: 'en'}];

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('testing/phoneFiles'),
  downloadFile: jest.fn(),
  hash: async (file, algorithm) =>
    require('node:crypto')
      .createHash(algorithm)
      .update(require('node:fs').readFileSync(file))
      .digest('hex'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

// What the server does with a pack's bytes. Null is a "not found".
const whole = bytes => bytes;
const FAULTS = {
  'no connection': () => {
    throw new Error('Offline');
  },
  'a missing file': () => null,
  'a cut-off download': bytes => bytes.subarray(0, 1000),
  'a wrong checksum': bytes => Buffer.from(bytes).fill('x', 50, 51),
};
let respond;
let requests;
const serve = url => {
  requests.push(url);
  return respond(fs.readFileSync(path.join(PACKS, path.basename(url))));
};

beforeEach(() => {
  respond = whole;
  requests = [];
  require('@react-native-async-storage/async-storage').clearAllMockStorages();
  phone.downloadFile.mockImplementation(({fromUrl, toFile}) => ({
    promise: (async () => {
      const bytes = serve(fromUrl);
      if (bytes) {
        fs.writeFileSync(toFile, bytes);
      }
      return {statusCode: bytes ? 200 : 404};
    })(),
  }));
  jest.spyOn(axios, 'get').mockImplementation(async url => {
    const data = serve(url);
    if (!data) {
      throw new Error('Request failed with status code 404');
    }
    return {data};
  });
});

const REAL = {
  phone: () => createTranslator(createPackFiles(ADDRESS)),
  browser: () => createTranslator(createWebPackFiles()),
};
const statusOf = async (translator, lang) =>
  (await translator.packs()).find(pack => pack.lang === lang).status;

describe.each(
  Object.entries({...REAL, local: () => createLocalTranslator({ready: []})}),
)('the %s translator', (_, create) => {
  it('lists every pack with its size', async () => {
    expect(await create().packs()).toEqual(
      Object.values(manifest).map(({lang, bytes}) => ({
        lang,
        bytes,
        status: 'absent',
        removable: true,
      })),
    );
  });

  it('translates only while the pack is there', async () => {
    const translator = create();
    const missing = {
      status: 'missing',
      from: 'ja',
      fromName: 'Japanese',
      missing: ['ja'],
      texts: [null, null],
    };
    expect(await translator.translate(...MENU)).toEqual(missing);

    await translator.download('ja');
    expect(await statusOf(translator, 'ja')).toBe('ready');
    expect(await translator.translate(...MENU)).toEqual({
      ...missing,
      status: 'translated',
      missing: [],
      texts: [expect.stringMatching(/chicken/i), null],
    });

    await translator.remove('ja');
    expect(await statusOf(translator, 'ja')).toBe('absent');
    expect(await translator.translate(...MENU)).toEqual(missing);
  });

  it('needs the pack of a target other than English', async () => {
    const result = await create().translate(MENU[0], {
      currency: 'JPY',
      to: 'zh-Hant',
    });
    expect(result.missing).toEqual(['ja', 'zh']);
  });

  it('needs nothing for a page in the user’s language', async () => {
    expect(
      await create().translate(MENU[0], {currency: 'JPY', to: 'ja'}),
    ).toMatchObject({
      status: 'same',
      missing: [],
      texts: [null, null],
    });
  });

  it('stays without the pack after a failed download', async () => {
    const translator = create();
    respond = FAULTS['no connection'];
    translator.failDownloads?.(true);
    await expect(translator.download('ja')).rejects.toThrow();
    expect(await statusOf(translator, 'ja')).toBe('absent');
  });
});

describe.each(Object.entries(REAL))('downloads in a %s', (name, create) => {
  it.each(Object.entries(FAULTS))(
    'leave nothing after %s, and can be tried again',
    async (_, fault) => {
      const translator = create();
      respond = fault;
      await expect(translator.download('ja')).rejects.toThrow();
      expect(await statusOf(translator, 'ja')).toBe('absent');
      expect(fs.existsSync(`${phone.DocumentDirectoryPath}/packs/ja`)).toBe(
        false,
      );

      respond = whole;
      await translator.download('ja');
      expect((await translator.translate(...MENU)).status).toBe('translated');
    },
  );

  it('ask once for a double tap, and last through an offline restart', async () => {
    const translator = create();
    await Promise.all([translator.download('ja'), translator.download('ja')]);
    expect(requests).toEqual([
      `${name === 'phone' ? ADDRESS : 'packs/'}${manifest.ja.file}`,
    ]);

    respond = FAULTS['no connection'];
    expect((await create().translate(...MENU)).status).toBe('translated');
  });
});

it.each(['ios', 'android'])(
  'bundled packs are ready from the start on %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    fs.cpSync(PACKS, `${phone.MainBundlePath}/packs`, {recursive: true});
    const translator = createTranslator();
    await translator.download('ja');
    await translator.remove('ja');

    for (const pack of await translator.packs()) {
      expect(pack).toMatchObject({status: 'ready', removable: false});
    }
    expect((await translator.translate(...MENU)).texts[0]).toMatch(/chicken/);
    expect(requests).toEqual([]);
  },
);
