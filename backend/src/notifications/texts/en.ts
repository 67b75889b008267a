import type { NotificationTexts } from './notification-texts.ts';

export const ENGLISH_TEXTS: NotificationTexts = {
  unnamedProvider: 'Our partner',
  status: {
    awaiting_payment: [
      'Waiting for your transfer',
      'Order {order} starts as soon as your bank transfer arrives.',
    ],
    placed: {
      default: ['Order placed', 'We are waiting for the shop to accept order {order}.'],
      taxi: ['Finding a driver', 'We are offering your ride to drivers nearby.'],
      food: ['Order placed', 'We are waiting for the restaurant to accept order {order}.'],
      parcel: ['Finding a courier', 'We are offering your parcel to couriers nearby.'],
      service: [
        'Booking requested',
        'We are waiting for the professional to accept booking {order}.',
      ],
    },
    accepted: {
      default: ['Order accepted', '{provider} accepted your order.'],
      taxi: ['Driver found', '{provider} accepted your ride.'],
      parcel: ['Courier found', '{provider} will carry your parcel.'],
      service: ['Booking accepted', '{provider} accepted your booking.'],
    },
    driver_arriving: ['Your driver is on the way', '{provider} is coming to pick you up.'],
    on_trip: ['Your ride has started', 'Enjoy your trip with {provider}.'],
    preparing: {
      default: ['Packing your order', '{provider} is getting your items ready.'],
      food: ['Your food is being prepared', '{provider} has started on your order.'],
      parcel: ['Your courier is on the way', '{provider} is coming to collect your parcel.'],
    },
    picked_up: {
      default: ['Order shipped', 'Order {order} has left the shop.'],
      food: ['Food picked up', 'Your order has left the restaurant.'],
      parcel: ['Parcel collected', '{provider} has your parcel.'],
    },
    on_the_way: {
      default: ['Your order is on the way', 'Order {order} is travelling to your address.'],
      food: ['Your food is on the way', 'Follow the delivery on the map.'],
      parcel: ['Your parcel is on the way', 'Parcel {order} is travelling to the receiver.'],
    },
    scheduled: ['Visit scheduled', '{provider} will come at the time you chose.'],
    in_progress: ['Work has started', '{provider} has started the job.'],
    completed: {
      default: ['Order delivered', 'Order {order} has arrived. Your receipt is ready.'],
      taxi: ['You have arrived', 'Thank you for riding with us. Your receipt is ready.'],
      food: ['Food delivered', 'Enjoy your meal. Your receipt is ready.'],
      parcel: ['Parcel delivered', 'Parcel {order} has reached the receiver.'],
      service: ['Job finished', '{provider} has finished. Your receipt is ready.'],
    },
    rejected: {
      default: ['Order declined', '{provider} cannot take your order. It costs you nothing.'],
      taxi: [
        'Ride declined',
        'No driver can take this ride. It costs you nothing, and you can book again.',
      ],
      parcel: [
        'Parcel declined',
        'No courier can take this parcel. It costs you nothing, and you can book again.',
      ],
      service: ['Booking declined', '{provider} cannot take your booking. It costs you nothing.'],
    },
    expired: {
      default: [
        'Order not accepted',
        'Order {order} was not accepted in time. It costs you nothing.',
      ],
      taxi: ['No driver found', 'No driver was free. It costs you nothing, and you can try again.'],
      parcel: [
        'No courier found',
        'No courier was free. It costs you nothing, and you can try again.',
      ],
      service: [
        'Booking not accepted',
        'Booking {order} was not accepted in time. It costs you nothing.',
      ],
    },
  },
  cancelled: {
    customer: ['Order cancelled', 'You cancelled order {order}.'],
    operator: ['Order cancelled', 'We had to cancel order {order}. It costs you nothing.'],
    payment_timeout: [
      'Order cancelled',
      'The full payment for order {order} did not arrive in time. Any money we receive goes to your wallet.',
    ],
    transfer_rejected: [
      'Order cancelled',
      'We could not accept the bank transfer for order {order}.',
    ],
    provider_closed: [
      'Order cancelled',
      '{provider} closed before your transfer arrived. The money is in your wallet.',
    ],
  },
  nearby: {
    pickup: {
      default: ['Your courier is nearly there', 'Please have your parcel ready.'],
      taxi: ['Your driver is nearly there', 'Please go to the pickup point.'],
    },
    dropoff: {
      default: ['Your order is nearly there', 'Please be ready to meet your courier.'],
      taxi: ['You are nearly there', 'Remember to take your things with you.'],
      parcel: ['Your parcel is nearly there', 'The courier is about to reach the receiver.'],
      service: ['Your professional is nearly there', 'Please be ready to let them in.'],
    },
  },
  returns: {
    approved: [
      'Return approved',
      'We approved your return from order {order}. The refund goes to your wallet once the shop has the items back.',
    ],
    rejected: [
      'Return declined',
      'We cannot accept your return from order {order}. Tap to see why.',
    ],
    refunded: [
      'Return refunded',
      'The refund for your return from order {order} is in your wallet.',
    ],
  },
  walletTitles: {
    top_up: 'Top-up received',
    order_payment: 'Paid from your wallet',
    order_refund: 'Order refunded',
    return_refund: 'Return refunded',
    cancellation_fee: 'Cancellation fee',
    fee_refund: 'Fee refunded',
    amount_due_payment: 'Amount due paid',
    transfer_credit: 'Transfer added to your wallet',
    deposit_reversal: 'Deposit corrected',
    payout: 'Money paid out to you',
  },
  walletCredit: '{amount} was added to your wallet. Your balance is {balance}.',
  walletDebit: '{amount} was taken from your wallet. Your balance is {balance}.',
  amountDue: [
    'Amount due',
    'You owe {amount}. We will take it from your wallet when the balance covers it.',
  ],
  transferPartial: [
    'Part of your transfer arrived',
    'Send the remaining {amount} with the same reference to start your order.',
  ],
  transferRejected: [
    'Transfer not confirmed',
    'We could not confirm your transfer of {amount}. Tap to see why.',
  ],
  supportReply: ['Support replied', 'You have a new message about order {order}.'],
};
