import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { formatNumber } from '@/utils/format';
import { StoredPhoto } from './stored-photo';

export const THUMBNAIL = { width: 96, height: 96 } as const;

export const photoName = (label: string, index: number): string => `${label} ${formatNumber(index + 1)}`;

/** A row of stored photos. A tap opens one whole. */
export function Thumbnails({ ids, label }: { ids: readonly string[]; label: string }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <Inline wrap>
      {ids.map((id, index) => (
        <Touchable key={id} label={photoName(label, index)} onPress={() => setOpenId(id)}>
          <StoredPhoto id={id} label={photoName(label, index)} style={THUMBNAIL} />
        </Touchable>
      ))}
      {openId && (
        <Sheet title={label} onClose={() => setOpenId(null)}>
          <StoredPhoto id={openId} size="full" fit="contain" label={label} style={styles.whole} />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%', aspectRatio: 1 } });
