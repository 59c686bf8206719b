import { defineMessages } from '../define-messages';

export const help = defineMessages({
  en: {
    title: 'Help',
    role: 'Help for',
    topics: {
      claim: {
        title: 'Claim a car',
        text: 'Tap New claim and photograph the car with its plate. Check the plate that was read, or type it. The next free token is filled in, and so is a returning car’s customer. Add a new visitor’s name, or tap Scan QR for an employee’s badge, then Save.',
      },
      assign: {
        title: 'Send it to be parked',
        text: 'Pick a driver on the claim, or open the car later and tap Assign driver. Only drivers who are on duty and available are listed; you can change both under Drivers. Not seen means that the driver’s phone has not shown the job in 45 seconds. A locked phone gives no alert, so call them.',
      },
      release: {
        title: 'Call a car back',
        text: 'Tap Scan out for a ticket or a badge, or search Home. Tap Send for the suggested driver, or Request release to pick one. Guests can also ask from their ticket page. The queue under Release requested has each car’s next step, and shows On its way, then At desk.',
      },
      bookings: {
        title: 'Cars booked for a time',
        text: 'A guest can book a time on their ticket page. The car waits under Booked for later, below the queue, and joins it in time by itself. From then on only you can stop it, with Cancel release.',
      },
      standingLink: {
        title: 'Give an employee one link',
        text: 'Open their car and tap Guest ticket, then Standing link. It shows their car every day, and lets them call for it. If someone else has got hold of it, tap Replace link, and also Replace ticket on a car that is on site.',
      },
      collect: {
        title: 'Collect and hand over',
        text: 'Tap Collect payment, then Exact cash. Or choose Cash to see the change, QR, or any other way that your site takes; each holds the fee for 15 minutes. Once it is paid, the car is handed over and you can print or share the receipt. If it has not reached the desk, tap Car is here or Still to fetch: a paid car stays a job until it arrives.',
      },
      validate: {
        title: 'Bill a tenant',
        text: 'Where a tenant pays for its visitors, tap Bill to a tenant on the claim or at Payment, with or without a signal. The guest pays only the rest. Take off undoes a mistake until the handover.',
      },
      passes: {
        title: 'Sell a pass',
        text: 'Open Passes, under More on a phone, and tap New pass. A claim then finds the pass by itself, with or without a signal, and one car at a time leaves free. End early takes a manager’s PIN.',
      },
      skip: {
        title: 'Skip a fee',
        text: 'Tap Skip payment, pick the reason and pass the phone to a manager for their PIN. It needs a connection, and the approver is recorded.',
      },
      alreadyPaid: {
        title: 'If it was already paid',
        text: 'When the bank or another desk settles a stay first, Payment stops you. Give the money back, or tap Kept as a refund due if the guest has gone.',
      },
      refund: {
        title: 'Refund or correct a payment',
        text: 'Find the stay in History and open its Receipt. Tap Refund or Correct payment, write a note and pass the phone to a manager for their PIN.',
      },
      company: {
        title: 'Put a company on a receipt',
        text: 'Open the Receipt and tap Add company. A new receipt replaces the first. It needs a connection, and you can do it later from History.',
      },
      noToken: {
        title: 'A lost token or ticket',
        text: 'Open the car and tap More. No token records who collects it and what proved it; with no proof it takes a manager’s PIN, or a note for review. Replace ticket ends a lost ticket’s link and shows a new one.',
      },
      keys: {
        title: 'Check the keys',
        text: 'At a change of shift, open Keys, under More on a phone, and tap each key that you see, with or without a signal. Tap Extra key for one that is not listed, then Finish. A manager reviews what is missing or extra.',
      },
      cashUp: {
        title: 'End your shift',
        text: 'Open Cash-up, under More on a phone, and tap Count drawer. Check the float, which carries over, and enter the cash that you counted. You then see what was expected and any difference, and can print the slip.',
      },
      offline: {
        title: 'With no signal',
        text: 'Keep working. Claims, moves and cash are stored on this phone and sent when the signal returns; the banner counts them. If one is refused, it waits under Needs attention with a way to put it right. Where you left a car always reaches the desk.',
      },
      duty: {
        title: 'Start your shift',
        text: 'Switch on On duty and Available so that the desk can give you cars. Switch Available off for a break; jobs that you already have stay yours. A new, changed or withdrawn job chimes and vibrates while the app is on screen. A locked phone gives no alert, so the screen stays on while you are on duty.',
      },
      park: {
        title: 'Park a car',
        text: 'A new job appears under My jobs. When the car is in its place, tap Mark parked, pick the zone and enter the bay and the key hook.',
      },
      fetch: {
        title: 'Fetch a car',
        text: 'The job shows the zone, bay and key hook. Tap Bring to desk as you set off and At desk when you arrive, so that the desk and the guest know where it is.',
      },
      takeJob: {
        title: 'Take a waiting job',
        text: 'While you are available, tap Take next for the most urgent car, or Take job on any under Waiting for a driver. It becomes yours once the server confirms it.',
      },
      setUp: {
        title: 'Set up a site',
        text: 'In Admin, add a site with its zones and time zone, a tariff, and a service that uses it. A tariff’s “More prices” has steps, other units, weekend and event prices, and a free wait. A car keeps the tariff that it was claimed under. You can also do all that a supervisor does, at every site.',
      },
      staff: {
        title: 'Staff and employees',
        text: 'Add supervisors and drivers by e-mail and tick their sites; each gets an invitation. Import the building’s employees from a CSV or Excel file, and print badges for those who have none.',
      },
      tenants: {
        title: 'Let tenants pay',
        text: 'In Admin, open Tenants and say what each company pays for. Share its Reception’s link, where it validates its own visitors and sees its month.',
      },
      monthEnd: {
        title: 'Bill tenants each month',
        text: 'In Admin, open Month end. Check the statements and tap Issue to number and e-mail them. When a tenant pays, open its statement and tap Record payment. Who owes lists the rest.',
      },
      pin: {
        title: 'Approve skips and refunds',
        text: 'In Admin, set My PIN, and enter it on the supervisor’s phone to approve a skip, a refund or a payout. Keep it to yourself: every approval carries your name.',
      },
      extras: {
        title: 'When the site needs more',
        text: 'Extras, in Admin, has other ways to pay and bill, each zone’s free spaces, and a lobby screen for the tokens that are coming. Nobody sees any of it until you set it up.',
      },
      payee: {
        title: 'Take QR payments',
        text: 'In Admin, open QR payee and give each site one: UPI, Pix, SEPA or a payment link. Your bank confirms each payment, or a supervisor enters its reference and you upload the bank’s statement in Review.',
      },
      review: {
        title: 'Review what stands out',
        text: 'Skips, refunds due, drawer differences and other unusual things wait in Review. Check each one, then tap Close item and leave a note.',
      },
      activity: {
        title: 'See who changed what',
        text: 'Activity, in Admin, lists every change, export and erasure, with who made it and the values before and after. Nobody can edit it. Look there for a price that was lowered and put back.',
      },
      erase: {
        title: 'When a guest asks to be forgotten',
        text: 'In Admin, open Erase a guest, type their plate, name or phone number and tap Find stays. Untick any that are someone else’s. Their details and photos go for good, and the amounts stay.',
      },
      reports: {
        title: 'See where the money went',
        text: 'Reports shows takings, waived fees and fetch times for any days, for one site or all. History exports each handover for Excel or as CSV.',
      },
    },
  },
  es: {
    title: 'Ayuda',
    role: 'Ayuda para',
    topics: {
      claim: {
        title: 'Recibir un vehículo',
        text: 'Toca Nueva recepción y fotografía el vehículo con su matrícula. Comprueba la matrícula leída o escríbela. La siguiente ficha libre ya aparece escrita, igual que el cliente de un vehículo conocido. Añade el nombre de un visitante nuevo o toca Escanear QR para leer la credencial de un empleado, y luego Guardar.',
      },
      assign: {
        title: 'Mandarlo a estacionar',
        text: 'Elige un conductor en la recepción, o abre el vehículo después y toca Asignar conductor. Solo aparecen los conductores de turno y disponibles; puedes cambiar ambas cosas en Equipo. Sin ver indica que el teléfono del conductor no ha mostrado la tarea en 45 segundos. Un teléfono bloqueado no avisa, así que llámale.',
      },
      release: {
        title: 'Pedir un vehículo',
        text: 'Toca Escanear para leer un tique o una credencial, o busca en Inicio. Toca Enviar a para mandar al conductor sugerido, o Solicitar salida para elegirlo. El cliente también puede pedirlo desde su tique. La cola de Salida solicitada tiene el siguiente paso de cada vehículo y muestra En camino y luego En el mostrador.',
      },
      bookings: {
        title: 'Vehículos pedidos para una hora',
        text: 'El cliente puede elegir una hora en la página de su tique. El vehículo espera en Pedidos para más tarde, bajo la cola, y entra en ella a tiempo por sí solo. Desde entonces solo tú puedes pararlo, con Cancelar salida.',
      },
      standingLink: {
        title: 'Un solo enlace para un empleado',
        text: 'Abre su vehículo y toca Tique del cliente y luego Enlace permanente. Muestra su vehículo cada día y le permite pedirlo. Si ha llegado a otras manos, toca Reemplazar enlace, y también Reemplazar tique en el vehículo que esté en la sede.',
      },
      collect: {
        title: 'Cobrar y entregar',
        text: 'Toca Cobrar y luego Efectivo exacto. O elige Efectivo para ver el cambio, QR u otra forma que acepte tu sede: el importe se mantiene 15 minutos. Al pagar, el vehículo queda entregado y puedes imprimir o compartir el recibo. Si no ha llegado al mostrador, toca Ya está aquí o Falta traerlo: un vehículo pagado sigue siendo una tarea hasta que llega.',
      },
      validate: {
        title: 'Cobrar a un inquilino',
        text: 'Si un inquilino paga por sus visitantes, toca Cargar a un inquilino al recibir el vehículo o al cobrar, con o sin señal. El cliente paga solo el resto. Quitar deshace un error hasta la entrega.',
      },
      passes: {
        title: 'Vender un abono',
        text: 'Abre Abonos, que en un teléfono está en Más, y toca Nuevo abono. La recepción encuentra el abono sola, con o sin señal, y un vehículo a la vez sale gratis. Baja anticipada pide el PIN de un gerente.',
      },
      skip: {
        title: 'Omitir un cobro',
        text: 'Toca Omitir cobro, indica el motivo y pasa el teléfono a un gerente para que escriba su PIN. Necesita conexión y queda registrado quién lo autorizó.',
      },
      alreadyPaid: {
        title: 'Si ya estaba pagado',
        text: 'Si el banco u otro mostrador cobra antes la estancia, Pago te detiene. Devuelve el dinero, o toca Queda por reembolsar si el cliente ya se fue.',
      },
      refund: {
        title: 'Reembolsar o corregir un pago',
        text: 'Busca la estancia en Historial y abre su Recibo. Toca Reembolsar o Corregir pago, escribe una nota y pasa el teléfono a un gerente para que escriba su PIN.',
      },
      company: {
        title: 'Poner una empresa en un recibo',
        text: 'Abre el Recibo y toca Añadir empresa. Un recibo nuevo sustituye al primero. Hace falta conexión, y puedes hacerlo luego desde el Historial.',
      },
      noToken: {
        title: 'Ficha o tique perdidos',
        text: 'Abre el vehículo y toca Más. Sin ficha registra quién lo recoge y qué lo acredita; sin prueba hace falta el PIN de un gerente o una nota para revisión. Reemplazar tique anula el enlace del tique perdido y muestra uno nuevo.',
      },
      keys: {
        title: 'Comprobar las llaves',
        text: 'En el cambio de turno, abre Llaves, que en un teléfono está en Más, y toca cada llave que veas, con o sin señal. Toca Llave de más si alguna no está en la lista, y luego Terminar. Un gerente revisa las que faltan o sobran.',
      },
      cashUp: {
        title: 'Terminar el turno',
        text: 'Abre Cierre de caja, que en un teléfono está en Más, y toca Contar la caja. Revisa el fondo, que viene del último cierre, y escribe el efectivo contado. Después verás lo esperado y la diferencia, y podrás imprimir el comprobante.',
      },
      offline: {
        title: 'Sin señal',
        text: 'Sigue trabajando. Las recepciones, los movimientos y el efectivo se guardan en este teléfono y se envían al volver la señal; el aviso los cuenta. Si se rechaza alguno, espera en Requiere atención con una forma de resolverlo. El mostrador siempre se entera de dónde dejaste un vehículo.',
      },
      duty: {
        title: 'Empezar el turno',
        text: 'Activa De turno y Disponible para que el mostrador pueda asignarte vehículos. Desactiva Disponible en los descansos; las tareas que ya tienes siguen siendo tuyas. Una tarea nueva, cambiada o retirada suena y vibra mientras la app está en pantalla. Un teléfono bloqueado no avisa, así que la pantalla sigue encendida durante tu turno.',
      },
      park: {
        title: 'Estacionar un vehículo',
        text: 'La tarea nueva aparece en Mis tareas. Con el vehículo en su sitio, toca Marcar estacionado, elige la zona y escribe la plaza y el gancho de la llave.',
      },
      fetch: {
        title: 'Traer un vehículo',
        text: 'La tarea muestra la zona, la plaza y el gancho de la llave. Toca Llevar al mostrador al salir y En el mostrador al llegar, para que el mostrador y el cliente sepan dónde está.',
      },
      takeJob: {
        title: 'Tomar una tarea libre',
        text: 'Mientras estés disponible, toca Tomar siguiente para el vehículo más urgente, o Tomar tarea en cualquiera de Esperan conductor. Pasa a ser tuyo cuando el servidor lo confirma.',
      },
      setUp: {
        title: 'Preparar una sede',
        text: 'En Administración, añade una sede con sus zonas y su zona horaria, una tarifa y un servicio que la use. En «Más precios» hay tramos, otras unidades, precios de fin de semana y de eventos, y espera gratis. Cada vehículo conserva la tarifa con la que se recibió. Además puedes hacer todo lo que hace un supervisor, en cualquier sede.',
      },
      staff: {
        title: 'Equipo y empleados',
        text: 'Añade supervisores y conductores con su correo y marca sus sedes; cada uno recibe una invitación. Importa los empleados del edificio desde un CSV o Excel e imprime credenciales para quien no tenga.',
      },
      tenants: {
        title: 'Que paguen los inquilinos',
        text: 'En Administración, abre Inquilinos e indica qué paga cada empresa. Comparte su Enlace de recepción, donde valida a sus visitantes y ve su mes.',
      },
      monthEnd: {
        title: 'Facturar cada mes',
        text: 'En Administración, abre Cierre de mes. Revisa los estados y toca Emitir para numerarlos y enviarlos. Cuando uno pague, abre su estado y toca Registrar pago. Quién debe muestra el resto.',
      },
      pin: {
        title: 'Autorizar con tu PIN',
        text: 'En Administración, configura Mi PIN y escríbelo en el teléfono del supervisor para autorizar un cobro omitido, un reembolso o una salida de efectivo. No lo compartas: cada autorización lleva tu nombre.',
      },
      extras: {
        title: 'Si la sede necesita más',
        text: 'Extras, en Administración, tiene otras formas de cobrar y facturar, las plazas libres de cada zona y una pantalla para el vestíbulo con las fichas en camino. Nadie ve nada de ello hasta que lo configures.',
      },
      payee: {
        title: 'Cobrar por QR',
        text: 'En Administración, abre Beneficiario QR y asigna uno a cada sede: UPI, Pix, SEPA o un enlace de pago. Tu banco confirma cada pago, o un supervisor escribe su referencia y tú subes el extracto en Revisión.',
      },
      review: {
        title: 'Revisar lo inusual',
        text: 'Los cobros omitidos, los reembolsos pendientes, las diferencias de caja y otros casos esperan en Revisión. Comprueba cada uno, toca Cerrar aviso y deja una nota.',
      },
      activity: {
        title: 'Ver quién cambió qué',
        text: 'Actividad, en Administración, muestra cada cambio, exportación y borrado, con quién lo hizo y los valores de antes y después. Nadie puede editarla. Busca ahí un precio que se bajó y se volvió a subir.',
      },
      erase: {
        title: 'Si un cliente pide borrar sus datos',
        text: 'En Administración, abre Borrar a un cliente, escribe su matrícula, nombre o teléfono y toca Buscar estancias. Desmarca las de otra persona. Sus datos y fotos se borran para siempre, y los importes quedan.',
      },
      reports: {
        title: 'Ver adónde fue el dinero',
        text: 'Informes muestra ingresos, cobros omitidos y tiempos de entrega de cualquier periodo, de una sede o de todas. Historial exporta cada entrega en Excel o CSV.',
      },
    },
  },
});
