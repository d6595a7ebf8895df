import { useEffect, useState, type ReactElement } from 'react';
import initSqlJs from 'sql.js';
import { App } from '../src/App';
import { createPreviewControls, type PreviewControls } from './createPreviewControls';
import { getAssetUrl } from './getAssetUrl';
import { simulateFontScale } from './simulateFontScale';

declare global {
  interface Window {
    /** Replaces the phone with a new, empty one. The app starts at `preview.launchApp()`. */
    resetPreview: () => Promise<PreviewControls>;
    /** The result of the last `resetPreview`. */
    preview: PreviewControls;
  }
}

/** The app's window. The control panel and browser scripts drive it through `window.preview`. */
export function Phone(): ReactElement | null {
  const [app, setApp] = useState<ReactElement | null>(null);

  useEffect(() => {
    simulateFontScale(Number(new URLSearchParams(location.search).get('fontScale') ?? 1));
    window.resetPreview = async () => {
      setApp(null);
      const sqlJs = await initSqlJs({
        locateFile: (fileName) => getAssetUrl(`node_modules/sql.js/dist/${fileName}`),
      });
      window.preview = createPreviewControls(sqlJs, (services) =>
        setApp(<App key={crypto.randomUUID()} services={services} />),
      );
      await window.preview.videoSource.showDemoPose('neutral');
      return window.preview;
    };
    window.parent.postMessage('phoneReady');
  }, []);

  return app;
}
