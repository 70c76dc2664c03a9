import type { ReactElement } from 'react';

import type { VideoQuality } from '../../../core/interfaces/camera.interface';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { VIDEO_BITS_PER_SECOND } from '../../storage/constants/storage.constant';
import { ChoiceSetting } from './choice-setting.component';

const QUALITIES: { value: VideoQuality; summary: string }[] = [
  { value: '720p', summary: 'Keeps more video' },
  { value: '1080p', summary: 'Sharper number plates' },
];

export function QualitySetting(): ReactElement {
  const { formatBytes } = useUnitFormatter();
  const options = QUALITIES.map(({ value, summary }) => {
    const bytesPerHour = (VIDEO_BITS_PER_SECOND[value] / 8) * 3_600;
    return {
      value,
      label: value,
      description: `${summary}. About ${formatBytes(bytesPerHour)} an hour.`,
    };
  });
  return (
    <ChoiceSetting
      preferenceKey="quality"
      icon="videocam-outline"
      label="Quality"
      sheetMessage="Applies from your next trip."
      options={options}
    />
  );
}
