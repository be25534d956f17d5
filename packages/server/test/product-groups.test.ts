import {expect, test} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();

test('category and brand come in from a file, go out with it, and change only where a cell is filled', async () => {
  const owner = await server.owner();
  const upload = async (text: string) =>
    (await owner.upload('/imports/products', Buffer.from(text))).json();
  const many = `Mutfak${', Hediye > Ev'.repeat(20)}`;
  expect(
    await upload(
      `Kategori;Marka;SKU;Ad;Fiyat\nSofra;;;;\nSofra;Ege;A;Kupa;5\n${many};;B;Tava;9`,
    ),
  ).toMatchObject({created: 2});
  const {changes} = await upload('SKU,Category,Brand\nA,Bardak,');
  expect(changes).toMatchObject([
    {field: 'Category', from: 'Sofra', to: 'Bardak'},
  ]);
  const exported = await (await owner.fetch('GET', '/exports/products')).text();
  expect(exported).toMatch(
    /Category,Brand.*\r\nKupa.*Bardak,Ege.*\r\nTava.*,Mutfak,/,
  );
  expect(await upload(exported)).toMatchObject({unchanged: 2});
});
