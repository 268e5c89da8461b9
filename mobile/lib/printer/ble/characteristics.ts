import { fullUUID, type Characteristic } from 'react-native-ble-plx';

import { PrinterError } from '../errors';

/** The services of common ESC/POS printers, in order of preference. */
const PRINTER_SERVICES = [
  { service: '18f0', write: '2af1' },
  { service: '49535343-fe7d-4ae5-8fa9-9fafd205e455', write: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
  { service: 'ff00', write: 'ff02' },
];

/** Generic Access, Generic Attribute and Device Information. A write there could rename the device. */
const STANDARD_SERVICE_UUIDS = ['1800', '1801', '180a'].map(fullUUID);

export type PrinterCharacteristics = {
  write: Characteristic;
  /** The notifying characteristics in the service of `write`. A status reply can arrive on any of them. */
  status: Characteristic[];
};

export function isPrinterService(serviceUuid: string): boolean {
  return PRINTER_SERVICES.some(({ service }) => fullUUID(service) === fullUUID(serviceUuid));
}

function findCharacteristic(candidates: Characteristic[], service: string, uuid: string): Characteristic | undefined {
  return candidates.find(
    (candidate) => candidate.serviceUUID === fullUUID(service) && candidate.uuid === fullUUID(uuid),
  );
}

export function selectCharacteristics(characteristics: Characteristic[]): PrinterCharacteristics {
  const writable = characteristics.filter(
    (candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
  );
  const knownWritable = PRINTER_SERVICES.flatMap(
    (uuids) => findCharacteristic(writable, uuids.service, uuids.write) ?? [],
  );
  const write = knownWritable[0] ?? writable.find(({ serviceUUID }) => !STANDARD_SERVICE_UUIDS.includes(serviceUUID));
  if (!write) throw new PrinterError('notAPrinter');

  const status = characteristics.filter(
    (candidate) => candidate.serviceUUID === write.serviceUUID && (candidate.isNotifiable || candidate.isIndicatable),
  );
  return { write, status };
}
