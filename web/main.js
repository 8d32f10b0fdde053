import {createRoot} from 'react-dom/client';
import {Waiting} from 'common/Placard/Placard';
import strings from 'localization';
import {App} from '../src/App';
import {boot} from '../src/boot';

const root = createRoot(document.getElementById('root'));
const mode = import.meta.env.MODE;

const start = async () => {
  root.render(
    mode === 'demo' ? (
      await (await import('./demo')).bootDemo()
    ) : (
      <App {...boot()} />
    ),
  );
  // The worker loads the models while the page draws. The Scanner reports a failure.
  boot()
    .services.recognizer.prepare()
    .catch(() => {});
};

// Two tabs would overwrite each other's records, so the second waits for the first to close.
// Only a securely served page has locks.
if (navigator.locks) {
  const waiting = setTimeout(
    () => root.render(<Waiting text={strings.storage.otherTab} />),
    500,
  );
  navigator.locks.request(mode, async () => {
    clearTimeout(waiting);
    await start();
    await new Promise(() => {});
  });
} else {
  start();
}
