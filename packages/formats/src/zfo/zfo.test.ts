import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ZfoError, readZfo } from '.';

const END = Buffer.from([0, 0]);
const open = (type, ...parts) => Buffer.concat([Buffer.from([type, 0x80]), ...parts, END]);
const leaf = (type, bytes) =>
  Buffer.concat([Buffer.from([type, bytes.length]), Buffer.from(bytes)]);

function sealed(xml) {
  const bytes = Buffer.from(xml);
  const pieces = Array.from({ length: Math.ceil(bytes.length / 7) }, (_, at) =>
    leaf(4, bytes.subarray(at * 7, at * 7 + 7)),
  );
  const content = open(0x30, leaf(6, [42, 1]), open(0xa0, open(0x24, ...pieces)));
  return open(0x30, leaf(6, [42, 2]), open(0xa0, open(0x30, leaf(2, [1]), open(0x31), content)));
}

const MESSAGE =
  sealed(`<q:R xmlns:q="http://isds.czechpoint.cz/v20/message"><q:dmReturnedMessage><q:dmDm>
  <q:dmID>7</q:dmID><q:dmSender>Úřad městyse Žďár</q:dmSender><q:dmFiles>
  <q:dmFile dmFileDescr="a.xml"><q:dmXMLContent><a>ř</a></q:dmXMLContent></q:dmFile>
  <q:dmFile dmFileDescr="b.txt" dmFileMetaType="main"><q:dmEncodedContent>YWhv\naj8=</q:dmEncodedContent></q:dmFile>
  </q:dmFiles></q:dmDm><q:dmDeliveryTime>2027-02-01T00:30:00+01:00</q:dmDeliveryTime></q:dmReturnedMessage></q:R>`);

test('a message cut into pieces opens, with its main file first', () => {
  const { kind, envelope, files } = readZfo(MESSAGE);
  expect([kind, envelope.sender, envelope.arrivedAt, envelope.deliveredAt]).toEqual([
    'received',
    'Úřad městyse Žďár',
    '2027-01-31T23:30:00.000Z',
    null,
  ]);
  expect(files.map(file => [file.name, String(file.bytes)])).toEqual([
    ['b.txt', 'ahoj?'],
    ['a.xml', '<a>ř</a>'],
  ]);
});

test('anything else is refused as not being a message', () => {
  expect(() => readZfo(sealed('<form/>'))).toThrow(ZfoError);
  expect(() => readZfo(open(0x30, leaf(0x18, 'no time')))).toThrow(ZfoError);
  const damaged = fc.oneof(
    fc.uint8Array(),
    fc.nat(MESSAGE.length - 20).map(length => MESSAGE.subarray(0, length)),
  );
  fc.assert(fc.property(damaged, bytes => void expect(() => readZfo(bytes)).toThrow(ZfoError)));
});
