import { useStore } from 'zustand';

import { POSITION_PRESETS, type DeviceState } from './device-state';
import { deviceStore, updateDevice } from './device-store';

const PERMISSIONS: DeviceState['permission'][] = ['granted', 'undetermined', 'denied'];

const COORDINATE_PATTERN = /^\s*(-?[1-8]?\d(?:\.\d+)?)[,;\s]+(-?\d{1,3}(?:\.\d+)?)\s*$/;

const TOGGLES = [
  ['isConnected', 'Network'],
  ['isPrecise', 'Precise location'],
  ['isMocked', 'Position flagged as mocked'],
  ['uses24HourClock', '24-hour clock (after restart)'],
] as const;

export function DeviceControls() {
  const device = useStore(deviceStore);
  const { position } = device;
  const presets: Record<string, DeviceState['position']> = { ...POSITION_PRESETS, 'No fix': null };

  return (
    <>
      <label>
        Position: {position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : 'no fix'}
        <select
          value=""
          onChange={({ target }) => updateDevice({ position: presets[target.value] })}>
          <option value="" disabled>
            Move to…
          </option>
          {Object.keys(presets).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Or latitude, longitude
        <input
          placeholder="60.1685, 24.9440"
          onChange={({ target }) => {
            const [, lat, lng] = COORDINATE_PATTERN.exec(target.value) ?? [];
            if (lat && lng) updateDevice({ position: { lat: Number(lat), lng: Number(lng) } });
          }}
        />
      </label>
      <label>
        Accuracy: {device.accuracyM} m
        <input
          type="range"
          min={5}
          max={300}
          step={5}
          value={device.accuracyM}
          onChange={({ target }) => updateDevice({ accuracyM: target.valueAsNumber })}
        />
      </label>
      <label>
        Heading: {device.heading === null ? 'no compass' : `${device.heading}°`}
        <input
          type="range"
          min={-1}
          max={359}
          value={device.heading ?? -1}
          onChange={({ target }) =>
            updateDevice({ heading: target.valueAsNumber < 0 ? null : target.valueAsNumber })
          }
        />
      </label>
      <label>
        Location permission
        <select
          value={device.permission}
          onChange={({ target }) =>
            updateDevice({ permission: PERMISSIONS[target.selectedIndex] })
          }>
          {PERMISSIONS.map((permission) => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <label>
        Region (after restart)
        <select
          value={device.regionCode}
          onChange={({ target }) => updateDevice({ regionCode: target.value })}>
          {['FI', 'DE', 'GB', 'US'].map((regionCode) => (
            <option key={regionCode}>{regionCode}</option>
          ))}
        </select>
      </label>
      {TOGGLES.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={device[key]}
            onChange={({ target }) => updateDevice({ [key]: target.checked })}
          />
          {label}
        </label>
      ))}
      {device.openedUrl && <output>Last opened link: {device.openedUrl}</output>}
    </>
  );
}
