import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Rotation } from '../../src/domain/geometry';
import type { PreviewControls } from '../createPreviewControls';
import { DeviceControls } from './DeviceControls';
import { SceneControls } from './SceneControls';
import { Select } from './Select';

interface PhoneFrame {
  width: number;
  height: number;
  cornerRadius: number;
  deviceRotation: Rotation;
}

const UPRIGHT_PHONE: PhoneFrame = { width: 393, height: 852, cornerRadius: 55, deviceRotation: 0 };
const PHONE_FRAMES: Record<string, PhoneFrame> = {
  Upright: UPRIGHT_PHONE,
  'Small phone': { width: 375, height: 667, cornerRadius: 0, deviceRotation: 0 },
  'Turned left': { ...UPRIGHT_PHONE, width: 852, height: 393, deviceRotation: 270 },
  'Turned right': { ...UPRIGHT_PHONE, width: 852, height: 393, deviceRotation: 90 },
  'Turned left, rotation locked': { ...UPRIGHT_PHONE, deviceRotation: 270 },
};

/** The preview page: the app at phone size, beside its control panel. */
export function Workbench(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls | null>(null);
  const [{ width, height, cornerRadius, deviceRotation }, setFrame] = useState(UPRIGHT_PHONE);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data !== 'phoneReady') return;
      void iframeRef.current?.contentWindow?.resetPreview().then((newControls) => {
        newControls.launchApp();
        setControls(newControls);
      });
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useEffect(
    () => controls?.services.deviceRotation.setState(deviceRotation),
    [controls, deviceRotation],
  );

  const isRotationLocked = deviceRotation !== 0 && height > width;
  const lockedStyle = isRotationLocked && {
    rotate: `${deviceRotation}deg`,
    marginInline: (height - width) / 2,
  };
  return (
    <div className="workbench">
      <div className="phone" style={{ width, height, borderRadius: cornerRadius, ...lockedStyle }}>
        <iframe ref={iframeRef} title="Phone" src="/?phone" allow="camera; microphone; autoplay" />
      </div>
      {controls && (
        <aside>
          <SceneControls controls={controls} />
          <DeviceControls controls={controls}>
            <Select label="Phone" options={PHONE_FRAMES} onChange={setFrame} />
          </DeviceControls>
        </aside>
      )}
    </div>
  );
}
