import { defineMessages } from '../define-messages';

export const erasure = defineMessages({
  en: {
    title: 'Erase a guest',
    summary: 'When someone asks to be forgotten',
    about:
      'Their name, phone number, plate, notes and photos go from finished stays, exports and every phone. Times, amounts and tax documents stay.',
    search: 'Plate, full name or phone number',
    find: 'Find stays',
    none: 'No stay has that plate, name or phone number. Type the whole of it.',
    found_one: '1 stay',
    found_other: '{{count, number}} stays',
    check: 'Untick any that are someone else’s.',
    more: 'These are the newest. Erase them, and the earlier ones are listed.',
    photos_one: '1 photo',
    photos_other: '{{count}} photos',
    heldBack: {
      on_site: 'The car is still here. Erase this stay once it has left.',
      under_review: 'It has an open item in Review. Close that first.',
      has_pass: 'Its plate has a pass. Erase this stay once the pass has ended.',
    },
    inDirectory: 'This person is also listed under Employees. To erase that record too, delete it first.',
    erase_one: 'Erase 1 stay',
    erase_other: 'Erase {{count, number}} stays',
    question_one: 'Erase the guest from 1 stay?',
    question_other: 'Erase the guest from {{count, number}} stays?',
    warning: 'This cannot be undone. The photos will no longer be there to answer a claim of damage.',
    confirm: 'Erase',
    done_one: 'Erased from 1 stay. If they have another car or number, search for that too.',
    done_other:
      'Erased from {{count, number}} stays. If they have another car or number, search for that too.',
    passes: {
      ended: 'That plate has no stay, but is on a pass that has ended.',
      unended: 'That plate has no stay, but is on a pass. Erase it once the pass has ended.',
      erase: 'Erase the plate',
      question: 'Erase the plate from its passes for good?',
      done: 'The plate is erased.',
    },
    kept: {
      title: 'What we keep',
      body: '{{organisation}} keeps your name, phone number, plate and the photos of your car for {{months}} months after you collect it. Ask at the desk to have them erased sooner. Receipts are kept for {{years}} years, with none of these, but with any billing details that you gave.',
    },
  },
  es: {
    title: 'Borrar a un cliente',
    summary: 'Cuando alguien pide que se borren sus datos',
    about:
      'Su nombre, teléfono, matrícula, notas y fotos se borran de las estancias terminadas, las exportaciones y todos los teléfonos. Quedan las horas, los importes y los documentos fiscales.',
    search: 'Matrícula, nombre completo o teléfono',
    find: 'Buscar estancias',
    none: 'Ninguna estancia tiene esa matrícula, nombre o teléfono. Escríbelo completo.',
    found_one: '1 estancia',
    found_other: '{{count, number}} estancias',
    check: 'Desmarca las que sean de otra persona.',
    more: 'Estas son las más recientes. Al borrarlas aparecerán las anteriores.',
    photos_one: '1 foto',
    photos_other: '{{count}} fotos',
    heldBack: {
      on_site: 'El vehículo sigue aquí. Borra esta estancia cuando haya salido.',
      under_review: 'Tiene un aviso abierto en Revisión. Ciérralo primero.',
      has_pass: 'Su matrícula tiene un abono. Borra esta estancia cuando el abono haya terminado.',
    },
    inDirectory:
      'Esta persona también figura en Empleados. Para borrar también esa ficha, elimínala primero.',
    erase_one: 'Borrar 1 estancia',
    erase_other: 'Borrar {{count, number}} estancias',
    question_one: '¿Borrar al cliente de 1 estancia?',
    question_other: '¿Borrar al cliente de {{count, number}} estancias?',
    warning: 'No se puede deshacer. Las fotos ya no estarán para responder a una reclamación por daños.',
    confirm: 'Borrar',
    done_one: 'Borrado de 1 estancia. Si tiene otro vehículo u otro número, búscalo también.',
    done_other:
      'Borrado de {{count, number}} estancias. Si tiene otro vehículo u otro número, búscalo también.',
    passes: {
      ended: 'Esa matrícula no tiene estancias, pero figura en un abono que ya terminó.',
      unended: 'Esa matrícula no tiene estancias, pero figura en un abono. Bórrala cuando haya terminado.',
      erase: 'Borrar la matrícula',
      question: '¿Borrar para siempre la matrícula de sus abonos?',
      done: 'La matrícula está borrada.',
    },
    kept: {
      title: 'Qué guardamos',
      body: '{{organisation}} guarda tu nombre, teléfono, matrícula y las fotos de tu vehículo durante {{months}} meses desde que lo recoges. Pide en el mostrador que se borren antes. Los recibos se guardan {{years}} años sin esos datos, pero con los de facturación que hayas dado.',
    },
  },
});
