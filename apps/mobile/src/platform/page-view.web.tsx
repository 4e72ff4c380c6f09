import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageViewProps } from './page-view-props';

/** Shows HTML with scripts off. A frame ignores the viewport tag, so it is scaled from outside. */
export function PageView({ label, html, layoutWidth }: PageViewProps) {
  const [scale, setScale] = useState(0);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / layoutWidth)}
    >
      {scale > 0 && (
        <iframe
          // Giving a frame new HTML would add a step to the browser's history.
          key={html}
          title={label}
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: 'absolute',
            width: layoutWidth,
            height: `${100 / scale}%`,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
            // A frame is only transparent while its scheme is that of its HTML.
            colorScheme: 'light',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
