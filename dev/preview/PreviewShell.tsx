import { useRef } from 'react';

import { DeviceControls } from './DeviceControls';

// A sign-in link works once, so only the frame keeps the path that the page was opened with.
const initialUrl = window.location.href;

export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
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
