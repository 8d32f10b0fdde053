import {
  DocumentDirectoryPath,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {dark, light} from 'theme/colors';
import {AndroidPanel} from './AndroidPanel';
import {ANDROID_WIDGETS, SNAPSHOT_FILE} from './places';
import {widgetSnapshot} from './snapshot';

const PATH = `${DocumentDirectoryPath}/${SNAPSHOT_FILE}`;

// There is none before the app first runs.
const readSnapshot = () =>
  readFile(PATH)
    .then(JSON.parse)
    .catch(() => widgetSnapshot([]));

const draw = (snapshot, {widgetName, width, height}) => {
  const props = {panel: snapshot[ANDROID_WIDGETS[widgetName]], width, height};
  return {
    light: <AndroidPanel {...props} colors={light} />,
    dark: <AndroidPanel {...props} colors={dark} />,
  };
};

export const createWidgets = () => {
  // Android asks when a widget is added or resized, and after a restart.
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(draw(await readSnapshot(), widgetInfo)),
  );
  return {
    publish: async snapshot => {
      await writeFile(PATH, JSON.stringify(snapshot));
      for (const widgetName of Object.keys(ANDROID_WIDGETS)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: widgetInfo => draw(snapshot, widgetInfo),
        });
      }
    },
  };
};
