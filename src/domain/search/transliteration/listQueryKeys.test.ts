import { listQueryKeys } from './listQueryKeys';

it.each([
  ['kulhua', ['Qul huwa', 'kul hüve', '9ul howa']],
  ['cams', ['shams', 'schams', 'şems', 'šems', 'chams']],
  ['jahanam', ['jahannam', 'dschahannam', 'cehennem', 'džehennem', 'dzehennem']],
  ['xair', ['khayr', 'chair', '5air', 'ḫair']],
  ['iaum', ['yawm', 'jaum', 'jevm']],
  ['arahim', ['ar-raḥīm', 'al raheem', 'el ra7im']],
  ['mirabihim', ['min rabbihim', 'mir rabbihim']],
  ['janat', ['jannah', 'cennet']],
])('reads the key %s from each of %j', (key, spellings) => {
  expect(spellings.filter(spelling => !listQueryKeys(spelling).includes(key))).toEqual([]);
});
