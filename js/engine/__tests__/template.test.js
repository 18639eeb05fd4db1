import {parseTemplate, renderTemplate} from '../template';

const getText = id => ({size: '8', side: 'left'})[id] ?? '';

test.each([
  ['{size} mm', '8 mm'],
  ['nodule[ in the {side} lobe]', 'nodule in the left lobe'],
  ['nodule[ with {margin}]', 'nodule'],
  ['nodule[ in the [{position} ]{side} lobe]', 'nodule in the left lobe'],
  ['nodule[ with {margin}[ on the {side}]]', 'nodule'],
])('renders %j', (template, expectedText) => {
  expect(renderTemplate(template, getText)).toBe(expectedText);
});

test('does not interpret substituted text', () => {
  expect(renderTemplate('{label}', () => '[{size}] $&')).toBe('[{size}] $&');
});

test.each(['[{size}', '{size}]', '{size', '{si ze}'])('rejects %j', template => {
  expect(() => parseTemplate(template)).toThrow('unmatched');
});
