export const en = {
  EMPTY_SPREADSHEET: 'The file has no rows to import.',
  UNREADABLE_SPREADSHEET: 'The file is damaged, or is not an Excel (.xlsx) or CSV file.',
  UNSUPPORTED_WORKBOOK:
    'This is an old .xls file, or it has a password. In Excel, save it as .xlsx without a password.',
  SPREADSHEET_TOO_LARGE:
    'The file has too many cells. Copy only the table into a new file, or split it in two.',
  TOO_MANY_ROWS: 'The file has more than {{maximum}} rows. Split it into several files.',
  UNBALANCED_QUOTE: 'Row {{row}} has a quotation mark (") that is not closed.',
  HEADER_NOT_FOUND:
    'The column names were not found. Put them in one row above the data, as in the template.',
  MULTIPLE_SHEETS: 'Several sheets have a list: {{names}}. Save each one as its own file.',
  DUPLICATE_COLUMN: 'These columns mean the same: {{names}}. Keep only one.',
  MISSING_COLUMN:
    'The column “{{en}}” is missing, and row {{firstRow}} needs it. Add it, or give that name to the right column.',
  EXTRA_CELLS: 'It has more cells than there are columns. Look for a comma inside a value.',
  FORMULA_ERROR: 'The formula in this cell has an error.',
  UNREADABLE_DATE: 'Enter a date such as 31/01/2024.',
  MONTH_FIRST_DATE:
    'The month comes first here. Write every date in this column as day/month/year.',
  AMBIGUOUS_AMOUNT: 'This could be thousands or decimals. Write it with cents, such as 1250.00.',
  AMBIGUOUS_PERCENTAGE: 'Write the percentage as a plain number: 20 for 20%.',
  DIGITS_LOST:
    'Excel stored this as a number and lost digits. Format the column as Text and enter it again.',
  UNKNOWN_CHOICE: 'Use one of these: {{en}}.',
  DUPLICATE_ROW: 'It repeats row {{otherRow}}. Each person needs one row and their own number.',
  BELONGS_TO_OTHER_EMPLOYEE:
    'This belongs to {{name}} (no. {{employeeNumber}}), and the rest of the row does not match that person.',
  POSSIBLE_DUPLICATE:
    '{{name}} already exists. If this is the same person, enter employee number {{employeeNumber}}. If not, give them different numbers and CURPs.',
  UNKNOWN_PROJECT:
    'No active project has this name and plant. Check both, or create the project first.',
  AMBIGUOUS_PROJECT: 'Several projects have this name. Add the “Plant” column, or rename one.',
  STATUS_NOT_IMPORTED:
    'An import does not add former employees or change a status. Remove this row from the file.',
  LATER_WAGE_CHANGE:
    'This employee has a wage change on {{date}}. Choose that date or a later one.',
  UNKNOWN_EMPLOYEE:
    'No employee matches this row. Check the number, add a name and hire date, or remove the row.',
  LIKELY_TYPO: 'This looks like a typo. It is imported as it is.',
  PHONE_NOT_IMPORTED: 'This is not a 10-digit phone. The row is imported without it.',
  TERMINATION_NOT_IMPORTED:
    'This date is not imported. Enter the termination in the employee record.',
  PLANT_WITHOUT_PROJECT: 'The plant is saved only with a project. You can assign one later.',
};

export const es: typeof en = {
  EMPTY_SPREADSHEET: 'El archivo no tiene filas para importar.',
  UNREADABLE_SPREADSHEET: 'El archivo está dañado o no es de Excel (.xlsx) ni CSV.',
  UNSUPPORTED_WORKBOOK:
    'Es un archivo .xls antiguo o tiene contraseña. En Excel, guárdalo como .xlsx sin contraseña.',
  SPREADSHEET_TOO_LARGE:
    'El archivo tiene demasiadas celdas. Copia solo la tabla a un archivo nuevo o divídelo en dos.',
  TOO_MANY_ROWS: 'El archivo tiene más de {{maximum}} filas. Divídelo en varios archivos.',
  UNBALANCED_QUOTE: 'La fila {{row}} tiene unas comillas (") sin cerrar.',
  HEADER_NOT_FOUND:
    'No se encontraron los nombres de las columnas. Ponlos en una fila arriba de los datos, como en el formato.',
  MULTIPLE_SHEETS:
    'Varias hojas tienen una lista: {{names}}. Guarda cada una en su propio archivo.',
  DUPLICATE_COLUMN: 'Estas columnas significan lo mismo: {{names}}. Deja solo una.',
  MISSING_COLUMN:
    'Falta la columna “{{es}}” y la fila {{firstRow}} la necesita. Agrégala o ponle ese nombre a la que corresponda.',
  EXTRA_CELLS: 'Tiene más celdas que columnas. Busca una coma dentro de algún dato.',
  FORMULA_ERROR: 'La fórmula de esta celda tiene un error.',
  UNREADABLE_DATE: 'Escribe una fecha como 31/01/2024.',
  MONTH_FIRST_DATE:
    'Aquí el mes va primero. Escribe todas las fechas de esta columna como día/mes/año.',
  AMBIGUOUS_AMOUNT: 'Pueden ser miles o decimales. Escríbelo con centavos, como 1250.00.',
  AMBIGUOUS_PERCENTAGE: 'Escribe el porcentaje como número: 20 para 20%.',
  DIGITS_LOST:
    'Excel lo guardó como número y perdió dígitos. Da formato de Texto a la columna y captúralo de nuevo.',
  UNKNOWN_CHOICE: 'Usa una de estas opciones: {{es}}.',
  DUPLICATE_ROW:
    'Se repite en la fila {{otherRow}}. Cada persona lleva una sola fila y su propio número.',
  BELONGS_TO_OTHER_EMPLOYEE:
    'Este dato es de {{name}} (núm. {{employeeNumber}}) y el resto de la fila no coincide con esa persona.',
  POSSIBLE_DUPLICATE:
    'Ya existe {{name}}. Si es la misma persona, escribe el número de empleado {{employeeNumber}}. Si no, dales número y CURP distintos.',
  UNKNOWN_PROJECT:
    'No hay un proyecto activo con ese nombre y planta. Revisa ambos o crea primero el proyecto.',
  AMBIGUOUS_PROJECT: 'Varios proyectos se llaman así. Agrega la columna “Planta” o renombra uno.',
  STATUS_NOT_IMPORTED:
    'Al importar no se agregan bajas ni se cambia el estatus. Quita esta fila del archivo.',
  LATER_WAGE_CHANGE: 'Tiene un cambio de salario el {{date}}. Elige esa fecha o una posterior.',
  UNKNOWN_EMPLOYEE:
    'Ningún empleado coincide con esta fila. Revisa el número, agrega nombre y fecha de ingreso o quita la fila.',
  LIKELY_TYPO: 'Parece un error de captura. Se importa tal como está.',
  PHONE_NOT_IMPORTED: 'No es un teléfono de 10 dígitos. La fila se importa sin él.',
  TERMINATION_NOT_IMPORTED: 'Esta fecha no se importa. Registra la baja en el expediente.',
  PLANT_WITHOUT_PROJECT: 'La planta solo se guarda con un proyecto. Puedes asignarlo después.',
};
