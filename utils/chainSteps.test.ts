import {chainSteps} from 'utils/chainSteps';

it('starts a step after the previous one has ended', async () => {
  const calls: string[] = [];

  await chainSteps([() => Promise.resolve().then(() => calls.push('first')), async () => calls.push('second')])();

  expect(calls).toEqual(['first', 'second']);
});

it('runs the remaining steps before it rejects with the error of a step', async () => {
  const runLastStep = jest.fn().mockResolvedValue(null);

  const result = chainSteps<[string]>([() => Promise.reject(new Error('Step failure')), runLastStep])('argument');

  await expect(result).rejects.toThrow('Step failure');
  expect(runLastStep).toHaveBeenCalledWith('argument');
});
