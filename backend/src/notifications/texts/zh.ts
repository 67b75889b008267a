import type { NotificationTexts } from './notification-texts.ts';

export const CHINESE_TEXTS: NotificationTexts = {
  unnamedProvider: '服务方',
  status: {
    awaiting_payment: ['等待转账', '银行转账到账后，订单 {order} 将立即开始处理。'],
    placed: {
      default: ['下单成功', '正在等待商家确认订单 {order}。'],
      taxi: ['正在寻找司机', '正在为您呼叫附近的司机。'],
      food: ['下单成功', '正在等待餐厅确认订单 {order}。'],
      parcel: ['正在寻找配送员', '正在为您的包裹呼叫附近的配送员。'],
      service: ['预约已提交', '正在等待师傅确认预约 {order}。'],
    },
    accepted: {
      default: ['商家已接单', '{provider} 已接受您的订单。'],
      taxi: ['司机已接单', '{provider} 已接受您的行程。'],
      parcel: ['配送员已接单', '{provider} 将为您运送包裹。'],
      service: ['预约已接受', '{provider} 已接受您的预约。'],
    },
    driver_arriving: ['司机正在赶来', '{provider} 正在前往上车点接您。'],
    on_trip: ['行程已开始', '{provider} 正送您前往目的地，祝您一路顺利。'],
    preparing: {
      default: ['正在备货', '{provider} 正在打包您的商品。'],
      food: ['正在备餐', '{provider} 已开始制作您的餐品。'],
      parcel: ['配送员正在赶来', '{provider} 正在前来取件。'],
    },
    picked_up: {
      default: ['已发货', '订单 {order} 已由商家发出。'],
      food: ['已取餐', '您的餐品已从餐厅取出。'],
      parcel: ['已取件', '{provider} 已取走您的包裹。'],
    },
    on_the_way: {
      default: ['商品运送中', '订单 {order} 正在送往您的地址。'],
      food: ['餐品配送中', '可在地图上查看配送进度。'],
      parcel: ['包裹运送中', '包裹 {order} 正在送往收件人。'],
    },
    scheduled: ['已安排上门', '{provider} 将在您选择的时间上门。'],
    in_progress: ['服务已开始', '{provider} 已开始为您服务。'],
    completed: {
      default: ['商品已送达', '订单 {order} 已送达，可查看收据。'],
      taxi: ['已到达目的地', '感谢您的乘坐，可查看收据。'],
      food: ['餐品已送达', '祝您用餐愉快，可查看收据。'],
      parcel: ['包裹已送达', '包裹 {order} 已交给收件人。'],
      service: ['服务已完成', '{provider} 已完成服务，可查看收据。'],
    },
    rejected: {
      default: ['订单被拒绝', '{provider} 无法接受您的订单，不会产生任何费用。'],
      taxi: ['行程被拒绝', '暂无司机可接此行程，不会产生任何费用，您可以重新叫车。'],
      parcel: ['寄件被拒绝', '暂无配送员可接此包裹，不会产生任何费用，您可以重新下单。'],
      service: ['预约被拒绝', '{provider} 无法接受您的预约，不会产生任何费用。'],
    },
    expired: {
      default: ['商家未接单', '订单 {order} 超时未被接受，不会产生任何费用。'],
      taxi: ['未找到司机', '暂无空闲司机，不会产生任何费用，您可以重试。'],
      parcel: ['未找到配送员', '暂无空闲配送员，不会产生任何费用，您可以重试。'],
      service: ['预约未被接受', '预约 {order} 超时未被接受，不会产生任何费用。'],
    },
  },
  cancelled: {
    customer: ['订单已取消', '您已取消订单 {order}。'],
    operator: ['订单已取消', '很抱歉，我们已取消订单 {order}，不会产生任何费用。'],
    payment_timeout: [
      '订单已取消',
      '订单 {order} 的款项未能按时足额到账，收到的款项将存入您的钱包。',
    ],
    transfer_rejected: ['订单已取消', '订单 {order} 的银行转账未通过审核。'],
    provider_closed: ['订单已取消', '转账到账前 {provider} 已停止营业，款项已存入您的钱包。'],
  },
  nearby: {
    pickup: {
      default: ['配送员即将到达', '请准备好您的包裹。'],
      taxi: ['司机即将到达', '请前往上车点。'],
    },
    dropoff: {
      default: ['订单即将送达', '请准备好与配送员交接。'],
      taxi: ['即将到达目的地', '请带好随身物品。'],
      parcel: ['包裹即将送达', '配送员即将到达收件地址。'],
      service: ['师傅即将到达', '请准备好为师傅开门。'],
    },
  },
  returns: {
    approved: ['退货已通过', '订单 {order} 的退货申请已通过，商家收到商品后，退款将存入您的钱包。'],
    rejected: ['退货未通过', '订单 {order} 的退货申请未通过，点按查看原因。'],
    refunded: ['退货已退款', '订单 {order} 的退货款已存入您的钱包。'],
  },
  walletTitles: {
    top_up: '充值已到账',
    order_payment: '钱包支付成功',
    order_refund: '订单已退款',
    return_refund: '退货已退款',
    cancellation_fee: '取消费',
    fee_refund: '取消费已退还',
    amount_due_payment: '欠款已结清',
    transfer_credit: '转账已存入钱包',
    deposit_reversal: '入账已更正',
    payout: '余额已提现',
  },
  walletCredit: '钱包已存入 {amount}，当前余额 {balance}。',
  walletDebit: '钱包已扣除 {amount}，当前余额 {balance}。',
  amountDue: ['欠款提醒', '您有 {amount} 欠款，钱包余额充足时将自动扣除。'],
  transferPartial: ['已收到部分转账', '请使用相同的转账附言补转 {amount}，订单即可开始处理。'],
  transferRejected: ['转账未确认', '您的 {amount} 转账未能确认，点按查看原因。'],
  supportReply: ['客服已回复', '您有一条关于订单 {order} 的新消息。'],
};
