import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { ColumnChart } from '../ColumnChart';
import { LineChart } from '../LineChart';

jest.useFakeTimers();

function renderChart(Chart: typeof LineChart, values: (number | null)[]) {
  const points = values.map((value, index) => ({ label: `${index + 1} Jan`, value }));
  render(<Chart points={points} summary="Summary" />);
  fireEvent(screen.getByLabelText('Summary'), 'layout', {
    nativeEvent: { layout: { width: 400 } },
  });
}

function getDateLabels() {
  return screen.getAllByText(/Jan/).map((label) => label.props.children);
}

test('a line chart draws no dot for a null value', () => {
  renderChart(LineChart, [3, null, 0, 5]);
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(3);
});

test('every point is labelled when the labels fit', () => {
  renderChart(ColumnChart, [1, 2, 3]);
  expect(getDateLabels()).toEqual(['1 Jan', '2 Jan', '3 Jan']);
});

test('only the first and last points are labelled when the labels do not fit', () => {
  renderChart(ColumnChart, Array(30).fill(1));
  expect(getDateLabels()).toEqual(['1 Jan', '30 Jan']);
});
