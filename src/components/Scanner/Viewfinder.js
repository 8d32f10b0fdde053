import {useEffect, useMemo, useRef, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {space} from 'theme';
import {Controls} from './Controls';
import {FocusArea} from './FocusArea';
import {LiveLayer} from './LiveLayer';
import {styles} from './styles';
import {TopBar} from './TopBar';

/** The camera under its controls. Each frame re-renders only the LiveLayer. */
export const Viewfinder = ({visible, access}) => {
  const {Preview} = useServices().camera;
  const {top} = useSafeAreaInsets();
  const preview = useRef(null);
  const [view, onViewLayout] = useLayout();
  const [header, onHeaderLayout] = useLayout();
  const [footer, onFooterLayout] = useLayout();
  const [lens, setLens] = useState(null);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(1);
  // The camera reports again each time it starts.
  useEffect(() => {
    if (!visible) {
      setLens(null);
      setTorch(false);
    }
  }, [visible]);
  // The part of the picture that no control covers.
  const bounds = useMemo(
    () =>
      view &&
      header &&
      footer && {
        x: 0,
        y: header.height,
        width: view.width,
        height: view.height - header.height - footer.height,
      },
    [view, header, footer],
  );

  return (
    <View testID="viewfinder" onLayout={onViewLayout} style={styles.scanner}>
      {visible && <StatusBar barStyle="light-content" />}
      {access.allowed && (
        <Preview
          ref={preview}
          active={visible}
          torch={torch}
          zoom={zoom}
          onReady={setLens}
          onError={access.onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {lens?.canFocus && <FocusArea preview={preview} />}
      <View
        onLayout={onHeaderLayout}
        style={[styles.top, {paddingTop: top + space.md}]}>
        <TopBar overCamera />
      </View>
      <LiveLayer
        preview={preview}
        running={visible && lens !== null && access.modelsReady}
        view={view}
        bounds={bounds}
      />
      <View onLayout={onFooterLayout} style={styles.bottom}>
        <Controls
          preview={preview}
          lens={lens}
          torch={torch}
          onTorch={setTorch}
          zoom={zoom}
          onZoom={setZoom}
        />
      </View>
    </View>
  );
};
