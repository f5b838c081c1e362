/**
 * The headers of each field, as normaliseText() returns them, in groups from the most specific to
 * the least. The first group that has a match decides the column.
 */
export const FIELD_HEADERS = {
  email: [
    ['email', 'e mail', 'email address', 'e mail address', 'e mail adresse', 'mail', 'courriel'],
    ['work email', 'user email', 'member email', 'employee email', 'person email'],
  ],
  name: [
    ['person', 'full name', 'employee name', 'user name', 'member name', 'staff name'],
    ['employee', 'user', 'member', 'team member', 'staff', 'staff member', 'researcher', 'worker'],
    ['mitarbeiter', 'mitarbeiter in', 'benutzer', 'salarie', 'empleado', 'dipendente'],
    ['medewerker', 'pracownik', 'imie i nazwisko'],
    ['name', 'nom', 'nombre', 'nome', 'naam', 'namn', 'navn'],
  ],
  firstName: [['first name', 'firstname', 'given name', 'vorname', 'prenom', 'voornaam', 'imie']],
  lastName: [
    ['last name', 'lastname', 'surname', 'family name', 'nachname', 'apellidos', 'cognome'],
    ['achternaam', 'nazwisko'],
  ],

  year: [['year', 'calendar year', 'jahr', 'annee', 'ano', 'anno', 'jaar', 'rok', 'ar']],
  month: [
    ['month', 'pay month', 'payroll month', 'year month', 'month year', 'abrechnungsmonat'],
    ['monat', 'mois', 'mes', 'mese', 'maand', 'miesiac', 'manad'],
    ['period', 'pay period', 'payroll period', 'year or month', 'periode', 'periodo', 'zeitraum'],
  ],
  // "Gross salary" and the like are absent on purpose: they leave out the employer's charges.
  cost: [
    [
      ...['cost', 'costs', 'total cost', 'total costs', 'annual cost', 'monthly cost'],
      ...['employer cost', 'employer costs', 'total employer cost', 'cost to company'],
      ...['personnel cost', 'personnel costs', 'annual personnel costs', 'employment cost'],
      ...['kosten', 'gesamtkosten', 'personalkosten', 'arbeitgeberkosten', 'ag brutto'],
      ...['cout', 'cout employeur', 'cout total', 'coste', 'coste empresa', 'costo'],
      ...['costo azienda', 'loonkosten', 'werkgeverslasten', 'koszt', 'koszt pracodawcy'],
    ],
    ['amount', 'betrag', 'montant', 'importe', 'importo', 'bedrag'],
  ],
  currency: [['currency', 'wahrung', 'devise', 'moneda', 'valuta', 'waluta']],

  date: [
    ['date', 'work date', 'spent date', 'entry date', 'datum', 'fecha', 'data'],
    ['start date', 'startdatum', 'date de debut'],
    ['day', 'start', 'started'],
  ],
  duration: [
    // Clockify has both "Duration (h)", to the second, and "Duration (decimal)", rounded.
    ['duration h', 'duration h mm', 'duration hh mm', 'duration hh mm ss', 'time h'],
    ['hours', 'hrs', 'hours worked', 'worked hours', 'logged hours', 'duration hours', 'hours h'],
    ['stunden', 'heures', 'horas', 'ore', 'uren', 'godziny', 'timmar'],
    ['duration', 'dauer', 'duree', 'duracion', 'durata'],
    ['duration decimal', 'time decimal', 'decimal hours', 'time spent', 'time spent h'],
  ],
  workPackage: [
    ['work package', 'workpackage', 'wp', 'work package number', 'wp number', 'wp no'],
    ['arbeitspaket', 'lot de travail', 'paquete de trabajo', 'werkpakket'],
  ],
  task: [['task', 'task name', 'aufgabe', 'tache', 'tarea'], ['activity']],
  tags: [['tags', 'tag', 'labels']],
  project: [['project', 'project name', 'projekt', 'projet', 'proyecto', 'progetto']],
} satisfies Record<string, string[][]>;

export type Field = keyof typeof FIELD_HEADERS;

export const PERSON_FIELDS = ['email', 'name', 'lastName', 'firstName'] as const;

export interface TableLayout {
  fields: readonly Field[];
  /** Each needs a column for at least one of its fields. `title` is its header in the template. */
  requirements: readonly { title: string; fields: readonly Field[] }[];
  /** The fields that say what a row is about. A total row has a label or nothing in them. */
  keyFields: readonly Field[];
  valueField: Field;
}
