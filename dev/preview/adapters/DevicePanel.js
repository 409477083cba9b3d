import {setDeviceState, useDeviceState} from './deviceState';
import {simulateAppSwitch} from './fakeAppState';
import {emitScriptedMessage, pressMessage} from './fakeNotifier';

const SETTINGS = [
  {
    name: 'location',
    label: 'Location',
    options: {
      office: 'At the office',
      near: 'Near the office (50 m)',
      far: 'Far from the office (2 km)',
      lowAccuracy: 'Low accuracy (800 m)',
      mocked: 'Mocked',
      denied: 'Permission denied',
      servicesOff: 'Location services off',
      timeout: 'Timeout',
      unavailable: 'No position',
    },
  },
  {
    name: 'camera',
    label: 'Camera',
    options: {
      available: 'Available',
      denied: 'Permission denied',
      unavailable: 'No camera',
    },
  },
  {
    name: 'notifications',
    label: 'Notifications',
    options: {granted: 'Allowed', denied: 'Permission denied'},
  },
];

const SettingField = ({name, label, options}) => {
  const handleChange = event => {
    setDeviceState(name, event.target.value);
    simulateAppSwitch();
  };
  return (
    <label style={styles.field}>
      {label}
      <select
        value={useDeviceState(name)}
        onChange={handleChange}
        style={styles.control}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
};

/** Sets what the fake device reports, and lists its system notifications. */
const DevicePanel = () => {
  const displayedMessages = useDeviceState('displayedMessages');
  return (
    <aside aria-label="Simulated device" style={styles.panel}>
      <strong style={styles.heading}>Simulated device</strong>
      {SETTINGS.map(setting => (
        <SettingField key={setting.name} {...setting} />
      ))}
      <button onClick={emitScriptedMessage} style={styles.control}>
        Send a scripted notification
      </button>
      {displayedMessages.map(message => (
        <button
          key={message.id}
          onClick={() => pressMessage(message)}
          style={styles.message}>
          <strong>{message.title}</strong>
          <div>{message.body}</div>
        </button>
      ))}
    </aside>
  );
};
export default DevicePanel;

const control = {
  padding: 10,
  border: '1px solid #E3E3ED',
  borderRadius: 10,
  background: '#FFFFFF',
  color: '#1F2430',
  font: 'inherit',
  cursor: 'pointer',
};

const styles = {
  panel: {
    display: 'grid',
    gap: 12,
    alignContent: 'start',
    width: 240,
    maxHeight: '80vh',
    overflowY: 'auto',
    padding: 16,
    borderRadius: 14,
    background: '#FFFFFF',
    color: '#5E6573',
    font: '14px Nunito, sans-serif',
  },
  heading: {color: '#1F2430', font: '600 16px Poppins, sans-serif'},
  field: {display: 'grid', gap: 4},
  control,
  message: {...control, background: '#F5F6FA', textAlign: 'left'},
};
