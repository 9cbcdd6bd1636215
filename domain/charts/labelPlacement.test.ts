import {listOutermostPoints} from 'domain/charts/labelPlacement';

const createPoints = (x, ys) => ys.map(y => ({x, y}));

it('keeps the two highest and the two lowest points at each x', () => {
  const points = [...createPoints(20, [7]), ...createPoints(10, [3, 6, 1, 4, 5, 2])];

  expect(listOutermostPoints(points)).toEqual([...createPoints(10, [1, 2, 5, 6]), ...createPoints(20, [7])]);
});
