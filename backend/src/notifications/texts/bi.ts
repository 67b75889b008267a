import type { NotificationTexts } from './notification-texts.ts';

export const BISLAMA_TEXTS: NotificationTexts = {
  unnamedProvider: 'Patna blong mifala',
  status: {
    awaiting_payment: [
      'Mifala i wet long transfea blong yu',
      'Bae oda {order} i stat taem transfea blong yu long bang i kamtru.',
    ],
    placed: {
      default: ['Oda i go finis', 'Mifala i stap wet long stoa blong akseptem oda {order}.'],
      taxi: [
        'Mifala i stap lukaotem wan draeva',
        'Mifala i stap askem ol draeva we oli stap klosap.',
      ],
      food: ['Oda i go finis', 'Mifala i stap wet long restoran blong akseptem oda {order}.'],
      parcel: [
        'Mifala i stap lukaotem wan draeva',
        'Mifala i stap askem ol draeva klosap blong karem pasel blong yu.',
      ],
      service: [
        'Buking i go finis',
        'Mifala i stap wet long wokman blong akseptem buking {order}.',
      ],
    },
    accepted: {
      default: ['Oli akseptem oda', '{provider} i akseptem oda blong yu finis.'],
      taxi: ['Mifala i faenem wan draeva', '{provider} i akseptem trip blong yu finis.'],
      parcel: ['Mifala i faenem wan draeva', 'Bae {provider} i karem pasel blong yu.'],
      service: ['Oli akseptem buking', '{provider} i akseptem buking blong yu finis.'],
    },
    driver_arriving: ['Draeva i stap kam', '{provider} i stap kam blong pikimap yu.'],
    on_trip: ['Trip blong yu i stat', 'Gudfala trip wetem {provider}.'],
    preparing: {
      default: [
        'Oli stap mekem oda i redi',
        '{provider} i stap mekem ol samting blong yu oli redi.',
      ],
      food: ['Oli stap kukum kakae blong yu', '{provider} i stat blong mekem oda blong yu.'],
      parcel: ['Draeva i stap kam', '{provider} i stap kam blong karem pasel blong yu.'],
    },
    picked_up: {
      default: ['Oli sendem oda finis', 'Oda {order} i aot long stoa finis.'],
      food: ['Oli pikimap kakae finis', 'Oda blong yu i aot long restoran finis.'],
      parcel: ['Oli pikimap pasel finis', '{provider} i karem pasel blong yu finis.'],
    },
    on_the_way: {
      default: ['Oda blong yu i stap kam', 'Oda {order} i stap kam long adres blong yu.'],
      food: ['Kakae blong yu i stap kam', 'Folem deliveri long map.'],
      parcel: [
        'Pasel blong yu i stap long rod',
        'Pasel {order} i stap go long man we bae i kasem.',
      ],
    },
    scheduled: ['Oli konfemem taem', 'Bae {provider} i kam long taem we yu jusum.'],
    in_progress: ['Wok i stat', '{provider} i statem wok finis.'],
    completed: {
      default: ['Oda i kamtru finis', 'Oda {order} i kamtru finis. Risit blong yu i redi.'],
      taxi: ['Yu kamtru finis', 'Tangkiu from we yu travel wetem mifala. Risit blong yu i redi.'],
      food: ['Kakae i kamtru finis', 'Kakae gud. Risit blong yu i redi.'],
      parcel: ['Pasel i kamtru finis', 'Oli kasem pasel {order} finis.'],
      service: ['Wok i finis', '{provider} i finisim wok. Risit blong yu i redi.'],
    },
    rejected: {
      default: [
        'Oli no akseptem oda',
        '{provider} i no save tekem oda blong yu. Yu no lusum eni mane.',
      ],
      taxi: [
        'Oli no akseptem trip',
        'I no gat draeva blong trip ia. Yu no lusum eni mane, mo yu save bukum bakegen.',
      ],
      parcel: [
        'Oli no akseptem pasel',
        'I no gat draeva blong pasel ia. Yu no lusum eni mane, mo yu save bukum bakegen.',
      ],
      service: [
        'Oli no akseptem buking',
        '{provider} i no save tekem buking blong yu. Yu no lusum eni mane.',
      ],
    },
    expired: {
      default: [
        'Taem blong oda i pas',
        'Oli no akseptem oda {order} long stret taem. Yu no lusum eni mane.',
      ],
      taxi: [
        'Mifala i no faenem wan draeva',
        'Evri draeva oli bisi. Yu no lusum eni mane, mo yu save traem bakegen.',
      ],
      parcel: [
        'Mifala i no faenem wan draeva',
        'I no gat draeva blong karem pasel naoia. Yu no lusum eni mane, mo yu save traem bakegen.',
      ],
      service: [
        'Taem blong buking i pas',
        'Oli no akseptem buking {order} long stret taem. Yu no lusum eni mane.',
      ],
    },
  },
  cancelled: {
    customer: ['Yu kanselem oda', 'Yu kanselem oda {order} finis.'],
    operator: [
      'Mifala i kanselem oda',
      'Sori, mifala i kanselem oda {order}. Yu no lusum eni mane.',
    ],
    payment_timeout: [
      'Mifala i kanselem oda',
      'Ful pemen blong oda {order} i no kamtru long stret taem. Eni mane we mifala i kasem bae i go long walet blong yu.',
    ],
    transfer_rejected: [
      'Mifala i kanselem oda',
      'Mifala i no save akseptem transfea long bang blong oda {order}.',
    ],
    provider_closed: [
      'Mifala i kanselem oda',
      '{provider} i klos bifo transfea blong yu i kamtru. Mane i stap long walet blong yu.',
    ],
  },
  nearby: {
    pickup: {
      default: ['Klosap draeva i kamtru', 'Plis mekem pasel blong yu i redi.'],
      taxi: ['Klosap draeva i kamtru', 'Plis go long ples blong pikimap.'],
    },
    dropoff: {
      default: ['Klosap oda blong yu i kamtru', 'Plis redi blong mitim draeva.'],
      taxi: ['Klosap yu kamtru', 'No fogetem ol samting blong yu long trak.'],
      parcel: ['Klosap pasel i kamtru', 'Draeva i stap klosap long man we bae i kasem.'],
      service: ['Klosap wokman i kamtru', 'Plis redi blong mitim hem.'],
    },
  },
  returns: {
    approved: [
      'Yu save givimbak ol samting',
      'Mifala i agri blong tekembak ol samting long oda {order}. Bae mane i kambak long walet blong yu taem stoa i kasem olgeta.',
    ],
    rejected: [
      'Yu no save givimbak ol samting',
      'Mifala i no save tekembak ol samting long oda {order}. Prestem blong luk from wanem.',
    ],
    refunded: [
      'Mane i kambak',
      'Mane blong ol samting we yu givimbak long oda {order} i stap long walet blong yu.',
    ],
  },
  walletTitles: {
    top_up: 'Mane i kamtru long walet',
    order_payment: 'Yu pem wetem walet',
    order_refund: 'Mane blong oda i kambak',
    return_refund: 'Mane i kambak',
    cancellation_fee: 'Fi blong kanselem oda',
    fee_refund: 'Mane blong fi i kambak',
    amount_due_payment: 'Yu pem kaon finis',
    transfer_credit: 'Transfea i go long walet blong yu',
    deposit_reversal: 'Mifala i stretem wan transfea',
    payout: 'Mifala i pemaot mane long yu',
  },
  walletCredit: '{amount} i go long walet blong yu finis. Balens blong yu i {balance}.',
  walletDebit: '{amount} i kamaot long walet blong yu finis. Balens blong yu i {balance}.',
  amountDue: [
    'Yu gat kaon',
    'Yu gat kaon blong {amount}. Bae mifala i tekem long walet blong yu taem mane i naf.',
  ],
  transferPartial: [
    'Haf blong transfea i kamtru',
    'Sendem {amount} moa wetem sem refrens namba blong statem oda blong yu.',
  ],
  transferRejected: [
    'Mifala i no konfemem transfea',
    'Mifala i no save konfemem transfea blong {amount}. Prestem blong luk from wanem.',
  ],
  supportReply: ['Tim blong help i ansa', 'Yu gat wan niufala mesej long saed blong oda {order}.'],
};
