import type { ErrorTable } from '../error-table';

export const mileageErrors = {
  invalid_time: {
    status: 400,
    en: 'Enter a time such as 8:30.',
    cs: 'Zadejte čas, například 8:30.',
    uk: 'Введіть час, наприклад 8:30.',
    ru: 'Введите время, например 8:30.',
  },
  trip_ends_too_early: {
    status: 400,
    en: 'The end must be after the start. Enter a trip over midnight as two.',
    cs: 'Konec musí být po začátku. Cestu přes půlnoc zadejte jako dvě.',
    uk: 'Кінець має бути пізніше за початок. Поїздку через північ внесіть як дві.',
    ru: 'Конец должен быть позже начала. Поездку через полночь внесите как две.',
  },
  trip_overlaps: {
    status: 400,
    en: 'This vehicle already has a trip at that time.',
    cs: 'Vozidlo už má v tomto čase jinou jízdu.',
    uk: 'Це авто вже має поїздку в цей час.',
    ru: 'У этого автомобиля уже есть поездка в это время.',
  },
  trip_date_out_of_range: {
    status: 400,
    en: 'Choose a date from 2024 until today.',
    cs: 'Vyberte datum od roku 2024 do dneška.',
    uk: 'Виберіть дату від 2024 року до сьогодні.',
    ru: 'Выберите дату с 2024 года по сегодня.',
  },
  claimant_not_possible: {
    status: 400,
    en: 'This does not fit the company’s tax regime.',
    cs: 'To neodpovídá daňovému režimu firmy.',
    uk: 'Це не відповідає податковому режиму компанії.',
    ru: 'Это не соответствует налоговому режиму компании.',
  },
} satisfies ErrorTable;
