import { useRef, useState } from 'react';

import { DeviceControls } from './DeviceControls';
import { walkRoute } from './walk-route';

// A sign-in link works once, so only the frame keeps the path that the page was opened with.
const initialUrl = window.location.href;

export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isWalking, setIsWalking] = useState(false);

  async function startWalking() {
    const appDocument = frameRef.current?.contentDocument;
    if (!appDocument) return;
    setIsWalking(true);
    await walkRoute(appDocument);
    setIsWalking(false);
  }

  return (
    <div className="shell">
      <iframe
        ref={frameRef}
        title="Vernimap"
        src={initialUrl}
        onLoad={() => window.history.replaceState(null, '', '/')}
      />
      <form>
        <h1>Vernimap preview</h1>
        <DeviceControls />
        <button type="button" disabled={isWalking} onClick={() => void startWalking()}>
          {isWalking ? 'Walking…' : 'Walk the route that Guidance shows'}
        </button>
        <button type="button" onClick={() => frameRef.current?.contentWindow?.location.assign('/')}>
          Restart the app
        </button>
        <a href="http://localhost:4001" target="_blank">
          Mail inbox
        </a>
        <a href="http://localhost:4002" target="_blank">
          SMS inbox
        </a>
      </form>
    </div>
  );
}
