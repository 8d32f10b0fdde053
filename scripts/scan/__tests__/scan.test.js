import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const ROOT = path.resolve(__dirname, '../../..');

const scan = (args, {input, from = ROOT} = {}) =>
  spawnSync(process.execPath, ['scripts/scan.mjs', ...args], {
    cwd: ROOT,
    env: {...process.env, INIT_CWD: from},
    input,
    encoding: 'utf8',
  });

const parsed = output =>
  output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

const requests = (...lines) =>
  lines
    .map(line => (typeof line === 'string' ? line : JSON.stringify(line)))
    .join('\r\n');

describe('--lines', () => {
  test('answers each line in its place, a bad one with its error', () => {
    const {stdout, stderr, status} = scan(['--json', '--lines'], {
      input: requests(
        {text: 'Noodles ฿380', from: 'thb'},
        '{"text": ',
        {text: '5', from: 'XYZ'},
        {text: 'ビール 600円', from: 'JPY', translate: 'en'},
        {text: '500 ֏', from: 'AMD'},
      ),
    });
    expect(parsed(stdout)).toMatchObject([
      {
        items: [
          {
            originalText: 'Noodles ฿380',
            translatedText: null,
            amount: 380,
            currency: 'THB',
            converted: 10,
          },
        ],
      },
      {error: 'This line is not JSON.', items: []},
      {error: '"XYZ" is not a currency code.', items: []},
      {items: [{translatedText: 'Beer'}]},
      {items: [{amount: 500, converted: null}]},
    ]);
    expect(stderr).toContain('Line 2: ');
    expect(status).toBe(1);
  });

  test('prints a table with qualifiers, and no control codes', () => {
    const {stdout} = scan(['--lines', '--from', 'THB'], {
      input: requests({text: 'Man\u001bgo ฿76/kg'}),
    });
    expect(stdout).toContain('฿76 → €2.00  Man go ฿76 (per kg)');
  });
});

test.each([
  [[], 'Name at least one photo.'],
  [['a.jpg'], 'Name the currency of the prices with --from.'],
  [['--from', 'baht', 'a.jpg'], 'Did you mean THB?'],
  [['--from', 'THB', '--tier', 'gold', 'a.jpg'], '--tier is free or premium'],
  [
    ['--from', 'THB', '--translate', 'xx', 'a.jpg'],
    'Cannot translate into "xx"',
  ],
  [['--form', 'THB'], "Unknown option '--form'"],
])('refuses %j', (args, message) => {
  expect(scan(args)).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test("a bad file does not lose the other photos' results", async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'scan-'));
  try {
    const fontfile =
      require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
    await sharp({
      text: {text: 'Soup €4.50', font: 'Poppins 40', fontfile, dpi: 150},
    })
      .negate()
      .extend({top: 60, bottom: 60, left: 60, right: 60, background: 'white'})
      .toFile(path.join(folder, 'tag.png'));
    writeFileSync(path.join(folder, 'notes.jpg'), 'not a photo');
    const {stdout, status} = scan(
      ['--json', '--from', 'EUR', 'notes.jpg', 'tag.png'],
      {from: folder},
    );
    expect(parsed(stdout)).toMatchObject([
      {
        file: 'notes.jpg',
        error: expect.stringContaining('not a photo'),
        items: [],
      },
      {
        file: 'tag.png',
        ms: expect.any(Number),
        items: [{amount: 4.5, converted: 4.5}],
      },
    ]);
    expect(status).toBe(1);
  } finally {
    rmSync(folder, {recursive: true});
  }
});
