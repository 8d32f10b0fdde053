import {pathForGroup, writeFile} from '@dr.pogodin/react-native-fs';
import {NativeModules} from 'react-native';
import {APP_GROUP, SNAPSHOT_FILE} from './places';

export const createWidgets = () => ({
  publish: async snapshot => {
    const folder = await pathForGroup(APP_GROUP);
    await writeFile(`${folder}/${SNAPSHOT_FILE}`, JSON.stringify(snapshot));
    NativeModules.WidgetReloader.reload();
  },
});
