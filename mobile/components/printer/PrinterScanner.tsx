import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { usePrinterScan } from '@/lib/printer/usePrinterScan';

import { PrinterErrorNotice } from './PrinterErrorNotice';

type PrinterScannerProps = { onPaired: () => void };

export function PrinterScanner({ onPaired }: PrinterScannerProps): ReactElement {
  const { t } = useTranslation('printer');
  const { status, devices, pairingDeviceId, errorCode, startScan, pairDevice } = usePrinterScan(onPaired);
  const isResultEmpty = status === 'finished' && devices.length === 0 && errorCode === null;

  return (
    <>
      <Card className="gap-4">
        <View className="items-center gap-1 pt-2">
          <IconTile icon={Printer} size={60} />
          <Text role="heading" variant="heading" className="mt-2 text-center">
            {t(isResultEmpty ? 'scan.emptyTitle' : 'scan.title')}
          </Text>
          <Text color="textMuted" className="text-center">
            {t(isResultEmpty ? 'scan.emptyMessage' : 'scan.message')}
          </Text>
        </View>
        <Button
          label={t(`scan.action.${status}`)}
          icon={BluetoothSearching}
          variant={devices.length > 0 ? 'secondary' : 'primary'}
          isLoading={status === 'scanning'}
          disabled={pairingDeviceId !== null}
          onPress={startScan}
        />
      </Card>
      {errorCode && <PrinterErrorNotice errorCode={errorCode} />}
      {devices.length > 0 && (
        <ListGroup title={t('scan.devices')}>
          {devices.map((device) => (
            <ListRow
              key={device.deviceId}
              label={device.name}
              icon={device.isLikelyPrinter ? Printer : Bluetooth}
              tone={device.isLikelyPrinter ? 'primary' : 'neutral'}
              trailing={
                <Button
                  label={t('scan.pair')}
                  accessibilityLabel={t('scan.pairDevice', { name: device.name })}
                  variant="tinted"
                  size="small"
                  isLoading={pairingDeviceId === device.deviceId}
                  disabled={pairingDeviceId !== null}
                  onPress={() => pairDevice(device)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
