import {useCallback, useState} from 'react';

/** A view's box, null until it is measured, and the `onLayout` that measures it. */
export const useLayout = () => {
  const [box, setBox] = useState(null);
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    // A screen that is covered measures as empty in a browser.
    if (layout.width > 0) {
      setBox(layout);
    }
  }, []);
  return [box, onLayout];
};
