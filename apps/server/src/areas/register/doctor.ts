import { getSubject } from '../../outside/ares/client';
import { cnb, fetchDailyRates } from '../../outside/cnb';
import { found, unknown, type Answer } from '../../outside/registers/answer';
import { getVatEntries } from '../../outside/vat-register/client';
import { checkVatNumber } from '../../outside/vies/client';
import { OperatorError, type Command, type Endpoint, type Platform } from '../../platform';
import { REGISTERS, politely, type Register } from './manners';

// ČEZ, a. s.: a large VAT payer that all three registers know.
const ICO = '45274649';
const DIC = `CZ${ICO}`;

async function probe<T>(
  platform: Platform,
  register: Register,
  call: (endpoint: Endpoint) => Promise<Answer<T>>,
  describe: (value: T) => string,
) {
  const started = performance.now();
  const answer = await politely({ platform, actor: { userId: null } }, register, call);
  const { url } = await platform.outside.endpoint(register.system);
  const said =
    answer.outcome === 'unknown'
      ? `NO ANSWER (${answer.reason}); its address is the setting ${register.system.setting}`
      : `answered in ${Math.round(performance.now() - started)} ms: ${answer.outcome === 'found' ? describe(answer.value) : 'not found'}`;
  return {
    silent: answer.outcome === 'unknown',
    line: `${register.system.name} at ${url} ${said}`,
  };
}

export const doctor: Command = {
  async run({ platform, print }) {
    if (platform.settings.STAND_INS)
      print('STAND_INS is on: these are the stand-ins, not the real registers.');
    const results = await Promise.all([
      probe(
        platform,
        REGISTERS.ares,
        ares => getSubject(ares, ICO),
        subject => subject.name,
      ),
      probe(
        platform,
        REGISTERS.vat,
        register => getVatEntries(register, [DIC]),
        ([entry]) => `${DIC} is ${entry?.status ?? 'not listed'}`,
      ),
      probe(
        platform,
        REGISTERS.vies,
        vies => checkVatNumber(vies, DIC),
        ({ valid }) => `${DIC} is ${valid ? 'valid' : 'not valid'}`,
      ),
      probe(
        platform,
        { system: cnb, quotas: [] },
        bank =>
          fetchDailyRates(bank, platform.clock.today()).then(found, () => unknown('no rate list')),
        ({ rates, validFor }) => `a euro is ${rates.EUR} CZK on ${validFor}`,
      ),
    ]);
    for (const { line } of results) print(line);
    const silent = results.filter(result => result.silent).length;
    if (silent > 0)
      throw new OperatorError(`${silent} of ${results.length} registers gave no answer.`);
  },
};
