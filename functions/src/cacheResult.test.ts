import { cacheResult } from './cacheResult';

it('calls create once for concurrent and later uses', async () => {
  const create = jest.fn().mockResolvedValue('client');
  const getClient = cacheResult(create);

  await Promise.all([getClient(), getClient()]);
  await getClient();

  expect(create).toHaveBeenCalledTimes(1);
});

it('calls create again after a rejection', async () => {
  const getClient = cacheResult(
    jest.fn().mockRejectedValueOnce(new Error('import failed')).mockResolvedValue('client'),
  );
  await expect(getClient()).rejects.toThrow('import failed');

  expect(await getClient()).toBe('client');
});
