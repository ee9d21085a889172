import { html } from '../html';

test('interpolated strings are escaped', () => {
  expect(html`<b>${'<i>"A" & B'}</b>`.markup).toBe('<b>&lt;i&gt;&quot;A&quot; &amp; B</b>');
});

test('nested templates are not escaped twice', () => {
  expect(html`<b>${[html`<i>${'&'}</i>`]}</b>`.markup).toBe('<b><i>&amp;</i></b>');
});

test('false, null and undefined render nothing, but 0 renders', () => {
  expect(html`<b>${[false, null, undefined, 0]}</b>`.markup).toBe('<b>0</b>');
});
