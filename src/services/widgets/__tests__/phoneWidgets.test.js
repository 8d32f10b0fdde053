import fs from 'node:fs';
import {pathForGroup} from '@dr.pogodin/react-native-fs';
import {AppRegistry, NativeModules, PixelRatio} from 'react-native';
import {AndroidWidget} from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import {declarationsOf} from 'testing/libraryShape';
import {pairRecords, ratesRecord} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {dark, light} from 'theme/colors';
import {createWidgets as createAndroidWidgets} from '../index.android';
import {createWidgets as createIosWidgets} from '../index.ios';

jest.mock('@dr.pogodin/react-native-fs', () => require('testing/phoneFiles'));
// Only the native module is a double: the library itself builds the tree that Android draws.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {getWidgetInfo: jest.fn(), drawWidgetById: jest.fn()},
}));

const records = {
  pairs: pairRecords('USD-JPY', 'EUR-THB'),
  rates: {
    ...ratesRecord({rates: {USD: 1.25, JPY: 187.5, THB: 38}}),
    date: '2026-03-02',
  },
};
const HOME = {widgetName: 'HomeWidget', widgetId: 1, width: 250, height: 180};
const LOCK = {widgetName: 'LockWidget', widgetId: 2, width: 250, height: 60};

const labelsIn = tree =>
  tree.type === 'TextWidget' ? [tree.props] : tree.children.flatMap(labelsIn);
const textsIn = tree => labelsIn(tree).map(({text}) => text);

const lastDrawn = ({widgetId}) =>
  AndroidWidget.drawWidgetById.mock.calls.findLast(
    call => call[2] === widgetId,
  )[0];

/** Starts the library's headless task in a new process, as Android does. */
const addWidget = async widget => {
  createAndroidWidgets();
  const task = AppRegistry.registerHeadlessTask.mock.lastCall[1]();
  await task({...widget, widgetAction: 'WIDGET_ADDED'});
  return lastDrawn(widget);
};

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  AndroidWidget.getWidgetInfo.mockResolvedValue([]);
  AndroidWidget.drawWidgetById.mockClear();
});

test('acceptance 12: a new Android home widget shows both rates and links to the Watchlist', async () => {
  await startApp({records, widgets: createAndroidWidgets()});
  const {light: tree} = await addWidget(HOME);
  expect(textsIn(tree)).toEqual([
    'USD → JPY',
    '150.00',
    'EUR → THB',
    '38.000',
    'Rates of 2 Mar 2026',
  ]);
  expect(tree.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'pricescanner://watchlist'},
    accessibilityLabel:
      'USD to JPY: 150.00. EUR to THB: 38.000. Rates of 2 Mar 2026',
  });
});

test('Android redraws the widgets that are in place, in both colour schemes', async () => {
  AndroidWidget.getWidgetInfo.mockImplementation(async name =>
    [HOME, LOCK].filter(({widgetName}) => widgetName === name),
  );
  await startApp({records, widgets: createAndroidWidgets()});
  await settle();
  expect(textsIn(lastDrawn(HOME).dark)).toHaveLength(5);
  expect(textsIn(lastDrawn(LOCK).light)).toEqual([
    'USD → JPY',
    '150.00',
    'Rates of 2 Mar 2026',
  ]);
  expect(lastDrawn(LOCK).light.props.backgroundColor).toBe(light.card);
  expect(lastDrawn(LOCK).dark.props.backgroundColor).toBe(dark.card);
});

test('an Android widget that is added before the first launch asks for a pair', async () => {
  expect(textsIn((await addWidget(HOME)).light)).toEqual([
    'Add a pair in the app',
  ]);
});

test('Android text follows the system’s size as far as the widget has room', async () => {
  await startApp({records, widgets: createAndroidWidgets()});
  const rateSize = async widget =>
    labelsIn((await addWidget(widget)).light)[1].fontSize;
  const normal = await rateSize(HOME);
  PixelRatio.getFontScale.mockReturnValue(2);
  expect(await rateSize({...HOME, width: 400})).toBe(2 * normal);
  expect(await rateSize({...HOME, width: 180})).toBeLessThan(normal);
});

test('the Android double has the shape of the native module', () => {
  declarationsOf(
    'react-native-android-widget/src/NativeAndroidWidget.ts',
  ).expectShape(AndroidWidget, 'Spec');
});

test('iOS gets the fields that its Swift decodes, and then a reload', async () => {
  const file = `${await pathForGroup('group.app.pricescanner')}/widgets.json`;
  let snapshot;
  NativeModules.WidgetReloader = {
    reload: () => (snapshot = JSON.parse(fs.readFileSync(file, 'utf8'))),
  };
  await startApp({records, widgets: createIosWidgets()});

  const swift = fs.readFileSync('ios/RateWidgets/Snapshot.swift', 'utf8');
  const fieldsOf = name =>
    swift.match(`struct ${name}: [^}]*`)[0].match(/(?<=let )\w+/g);
  expect(Object.keys(snapshot)).toEqual(fieldsOf('Snapshot'));
  expect(Object.keys(snapshot.home)).toEqual(fieldsOf('Panel'));
  expect(Object.keys(snapshot.home.rows[0])).toEqual(fieldsOf('Row'));
});
